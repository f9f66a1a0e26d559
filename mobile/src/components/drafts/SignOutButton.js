import { useState } from 'react';

import { useI18n } from '../../i18n';
import { signOut } from '../../stores/accountActions';
import { awaitsSubmission } from '../../stores/draftActions';
import { hasSavedForms } from '../../stores/savedForms';
import { submitAll } from '../../stores/submitStore';
import { useWork } from '../../stores/workStore';
import { Button, Column, ConfirmDialog, Panel, Text } from '../ui';

/** Signs out, after a warning if that would lose work. */
export default function SignOutButton() {
  const { t } = useI18n();
  const [askingAbout, askAbout] = useState(null);
  const count = useWork(
    (work) => work.drafts.filter(awaitsSubmission).length + work.unreadableCount,
  );
  const close = () => askAbout(null);
  const leave = () => (hasSavedForms() ? askAbout('forms') : signOut());

  async function submitFirst() {
    const { outcomes } = await submitAll();
    close();
    // Anything but a clean run is left for the user to read.
    if ([...outcomes.values()].every((outcome) => outcome === 'synced')) await leave();
  }

  return (
    <>
      <Button
        variant="outlined"
        color="danger"
        icon="logout"
        label={t('drafts.signOut.label')}
        testID="sign-out"
        onPress={() => (count > 0 ? askAbout('drafts') : leave())}
      />
      {askingAbout === 'forms' && (
        <ConfirmDialog
          title={t('drafts.signOut.formsTitle')}
          message={t('drafts.signOut.formsMessage')}
          dismissLabel={t('drafts.signOut.stay')}
          confirmLabel={t('drafts.signOut.label')}
          danger
          onConfirm={() => signOut()}
          onClose={close}
        />
      )}
      {askingAbout === 'drafts' && (
        <Panel placement="center" title={t('drafts.count', { count })} onClose={close}>
          <Text variant="entry" color="textQuiet">
            {t('drafts.signOut.message')}
          </Text>
          <Column gap="sm">
            <Button label={t('drafts.submitAll')} onPress={submitFirst} />
            <Button variant="quiet" label={t('drafts.signOut.stay')} onPress={close} />
            <Button
              variant="link"
              color="danger"
              label={t('drafts.signOut.discard')}
              onPress={() => signOut({ discardDrafts: true })}
            />
          </Column>
        </Panel>
      )}
    </>
  );
}
