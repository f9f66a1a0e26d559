import { formatYuan } from '@lanetend/rules';

import { periodOf } from '../../components/contracts/periodOf';
import { Column, ValueRow } from '../../components/ui';
import { useI18n } from '../../i18n';
import { usePropertyLabel } from '../../stores/propertyStore';

/** What is being agreed, and between whom. The first party is the property, in full. */
export default function ContractTerms({ contract }) {
  const { t, formatDay } = useI18n();
  const propertyName = usePropertyLabel(contract.propertyId);

  return (
    <Column gap="sm">
      <ValueRow label={t('contracts.firstParty')} value={propertyName} />
      <ValueRow label={t('contracts.counterparty')} value={contract.counterparty} />
      <ValueRow label={t('contracts.amount')} value={formatYuan(contract.amountCents)} />
      <ValueRow
        label={t('contracts.period')}
        value={t('contracts.fromToInLines', periodOf(contract, formatDay))}
      />
    </Column>
  );
}
