import { useI18n } from '../../i18n';
import { ConfirmDialog } from '../ui';

export default function DiscardDialog({ onDiscard, onStay }) {
  const { t } = useI18n();
  return (
    <ConfirmDialog
      danger
      title={t('common.unsaved.title')}
      message={t('common.unsaved.message')}
      confirmLabel={t('common.unsaved.discard')}
      dismissLabel={t('common.unsaved.stay')}
      onConfirm={onDiscard}
      onClose={onStay}
    />
  );
}
