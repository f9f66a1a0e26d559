import { useI18n } from '../../i18n';
import { FactLine } from '../ui';

/** How many of a task's items have a result, and how many of those are abnormal. */
export default function TaskProgress({ task: { items, results } }) {
  const { t } = useI18n();
  const count = results.filter(({ outcome }) => outcome === 'abnormal').length;
  return (
    <>
      <FactLine icon="format-list-checks" testID="task-progress">
        {t('inspections.progress', { done: results.length, total: items.length })}
      </FactLine>
      {count > 0 && (
        <FactLine icon="alert-outline" color="danger">
          {t('inspections.abnormalCount', { count })}
        </FactLine>
      )}
    </>
  );
}
