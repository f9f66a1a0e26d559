import { useI18n } from '../../i18n';
import { Pill } from '../ui';

const CONTRACT_TONES = { pending: 'warning', approved: 'success', rejected: 'danger' };

export default function ContractStatus({ contract: { status }, ...pill }) {
  const { t } = useI18n();
  return <Pill tone={CONTRACT_TONES[status]} label={t(`contracts.status.${status}`)} {...pill} />;
}
