import { useI18n } from '../../../i18n';
import { wordItemFailure } from '../../../stores/draftWording';
import { Notice } from '../../ui';

/** Why the draft that is being corrected did not go through. */
export default function RefusalNotice({ failure }) {
  const { t } = useI18n();
  if (!failure) return null;
  return (
    <Notice
      tone="danger"
      title={t('vocabulary.syncState.error')}
      message={wordItemFailure(failure)}
    />
  );
}
