import { decisionInput, LIMITS } from '@lanetend/rules';
import { useState } from 'react';

import { FormPanel, FormText, useSchemaForm } from '../../components/forms';
import PropertyLine from '../../components/properties/PropertyLine';
import { Button, ButtonRow, Notice, Text } from '../../components/ui';
import { useI18n } from '../../i18n';
import { useOnline } from '../../stores/connectionStore';
import { decideContract } from '../../stores/contractStore';
import ContractTerms from './ContractTerms';

/** The approver's two answers. Neither is queued, and each is confirmed because it is final. */
export default function DecisionBar({ contract }) {
  const { t } = useI18n();
  const online = useOnline();
  const [asked, setAsked] = useState(null);

  const answer = (decision) => ({
    size: 'large',
    label: t(`contracts.${decision}.label`),
    disabled: !online,
    onPress: () => setAsked(decision),
  });

  return (
    <>
      {!online && (
        <Notice tone="warning" icon="cloud-off-outline" message={t('contracts.offline')} />
      )}
      <ButtonRow>
        <Button variant="outlined" color="danger" {...answer('reject')} />
        <Button {...answer('approve')} />
      </ButtonRow>
      {asked && (
        <DecisionPanel contract={contract} decision={asked} onClose={() => setAsked(null)} />
      )}
    </>
  );
}

function DecisionPanel({ contract, decision, onClose }) {
  const { t } = useI18n();
  const rejects = decision === 'reject';
  const form = useSchemaForm({
    schema: decisionInput,
    defaultValues: { decision, comment: '' },
    onSubmit: (input) => decideContract(contract.id, input).then(onClose),
  });

  return (
    <FormPanel
      form={form}
      testID="decision"
      title={t(`contracts.${decision}.question`)}
      submitLabel={t(`contracts.${decision}.confirm`)}
      danger={rejects}
      onClose={onClose}
    >
      <Text variant="lead">{contract.title}</Text>
      {rejects && <PropertyLine id={contract.propertyId} />}
      {rejects ? (
        <FormText
          name="comment"
          label={t('contracts.reason')}
          hint={t('contracts.reasonHint', { least: LIMITS.rejectCommentMin })}
          limit={LIMITS.note}
          multiline
        />
      ) : (
        <ContractTerms contract={contract} />
      )}
      <Text color="textQuiet">{t('contracts.final')}</Text>
    </FormPanel>
  );
}
