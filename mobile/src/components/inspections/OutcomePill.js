import { useI18n } from '../../i18n';
import { Pill } from '../ui';

export default function OutcomePill({ result: { outcome, abnormalType } }) {
  const { t } = useI18n();
  const word = t(`vocabulary.outcome.${outcome}`);
  if (outcome === 'normal') return <Pill tone="success" label={word} />;
  return <Pill tone="danger" label={`${word} · ${t(`vocabulary.abnormalType.${abnormalType}`)}`} />;
}
