import { useState } from 'react';

import { useI18n } from '../../i18n';
import { signOut } from '../../stores/accountActions';
import { awaitsSubmission } from '../../stores/draftActions';
import { submitAll } from '../../stores/submitStore';
import { useWork } from '../../stores/workStore';
import { Button, Panel, Text } from '../ui';

/** Signs out, after a warning if that would lose work. */
export default function SignOutButton() {
  const { t } = useI18n();
  const [asking, setAsking] = useState(false);
  const count = useWork(
    (work) => work.drafts.filter(awaitsSubmission).length + work.unreadableCount,
  );
  const close = () => setAsking(false);

  async function submitFirst() {
    const { outcomes } = await submitAll();
    close();
    // Anything but a clean run is left for the user to read.
    if ([...outcomes.values()].every((outcome) => outcome === 'synced')) await signOut();
  }

  return (
    <>
      <Button
        variant="outlined"
        color="danger"
        icon="logout"
        label={t('drafts.signOut.label')}
        testID="sign-out"
        onPress={() => (count > 0 ? setAsking(true) : signOut())}
      />
      {asking && (
        <Panel placement="center" title={t('drafts.count', { count })} onClose={close}>
          <Text variant="entry" color="textQuiet">
            {t('drafts.signOut.message')}
          </Text>
          <Button label={t('drafts.submitAll')} onPress={submitFirst} />
          <Button variant="quiet" label={t('drafts.signOut.stay')} onPress={close} />
          <Button
            variant="link"
            color="danger"
            label={t('drafts.signOut.discard')}
            onPress={() => signOut({ discardDrafts: true })}
          />
        </Panel>
      )}
    </>
  );
}
