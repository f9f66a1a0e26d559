import { useI18n } from '../../i18n';
import { wordItemFailure } from '../../stores/draftWording';
import { Notice } from '../ui';

/** Why a draft did not go through. Nothing if it has no `failure`. */
export default function RefusalNotice({ failure, action }) {
  const { t } = useI18n();
  if (!failure) return null;
  return (
    <Notice
      tone="danger"
      title={t('vocabulary.syncState.error')}
      message={wordItemFailure(failure)}
      action={action}
    />
  );
}
