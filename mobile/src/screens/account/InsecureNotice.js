import { Notice } from '../../components/ui';
import { useI18n } from '../../i18n';
import { isSecure } from '../../utils/secureContext';

export default function InsecureNotice() {
  const { t } = useI18n();
  return isSecure ? null : (
    <Notice tone="neutral" icon="lock-open-alert-outline" message={t('account.insecure')} />
  );
}
