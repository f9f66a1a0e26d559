import { userPatch } from '@lanetend/rules';
import { useState } from 'react';

import { FormPanel, useSchemaForm } from '../../../components/forms';
import { ConfirmDialog, LinkRow, RowGroup, showToast, Text } from '../../../components/ui';
import { useI18n } from '../../../i18n';
import { saveAccount } from '../../../lib/adminClient';
import { administer } from '../../../stores/adminActions';
import FormGivenPassword from './FormGivenPassword';

/** What is done to someone else's account at once, apart from the form's Save. */
export default function AccountActions({ person: { id, name, active } }) {
  const { t } = useI18n();
  const [asking, setAsking] = useState(null);
  const close = () => setAsking(null);
  const turn = active ? 'deactivate' : 'reactivate';
  const wording = (part, deed = asking) => t(`admin.accounts.${deed}.${part}`, { name });

  async function apply(input) {
    await administer(saveAccount, { id, input });
    showToast({ title: wording('done') });
    close();
  }

  return (
    <>
      <RowGroup>
        {active && (
          <LinkRow
            icon="lock-reset"
            label={wording('label', 'reset')}
            onPress={() => setAsking('reset')}
          />
        )}
        <LinkRow
          icon={active ? 'account-off-outline' : 'account-check-outline'}
          color={active ? 'danger' : undefined}
          label={wording('label', turn)}
          onPress={() => setAsking(turn)}
        />
      </RowGroup>
      {asking === 'reset' && <ResetPanel wording={wording} onSubmit={apply} onClose={close} />}
      {asking === turn && (
        <ConfirmDialog
          title={wording('question')}
          message={wording('line')}
          confirmLabel={wording('label')}
          danger={active}
          onConfirm={() => apply({ active: !active })}
          onClose={close}
        />
      )}
    </>
  );
}

function ResetPanel({ wording, onSubmit, onClose }) {
  const form = useSchemaForm({ schema: userPatch, defaultValues: { password: '' }, onSubmit });
  return (
    <FormPanel
      form={form}
      title={wording('label')}
      submitLabel={wording('label')}
      onClose={onClose}
    >
      <Text color="textQuiet">{wording('line')}</Text>
      <FormGivenPassword submits />
    </FormPanel>
  );
}
