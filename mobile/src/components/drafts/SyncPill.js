import { useI18n } from '../../i18n';
import { Pill } from '../ui';

const LOOKS = {
  local: { tone: 'warning', icon: 'cellphone', label: 'vocabulary.syncState.local' },
  error: { tone: 'danger', icon: 'alert-circle-outline', label: 'vocabulary.syncState.error' },
  conflict: { tone: 'warning', icon: 'swap-horizontal', label: 'drafts.conflict.pill' },
};

/** Marks an order, event, task or result that the office does not have. Nothing once it does. */
export default function SyncPill({ syncState }) {
  const { t } = useI18n();
  const look = LOOKS[syncState];
  return look ? <Pill testID="sync-pill" {...look} label={t(look.label)} /> : null;
}
