import { useI18n } from '../../i18n';
import { useEnclosingForm } from '../forms/Form';
import { Button, Notice } from '../ui';

/** Inside a form of `useSavedForm`, says when it opened with earlier content. */
export default function RestoredNotice() {
  const { t } = useI18n();
  const { wasRestored, startAfresh } = useEnclosingForm();
  if (!wasRestored) return null;
  return (
    <Notice
      message={t('drafts.restored.message')}
      action={
        <Button variant="outlined" label={t('drafts.restored.clear')} onPress={startAfresh} />
      }
    />
  );
}
