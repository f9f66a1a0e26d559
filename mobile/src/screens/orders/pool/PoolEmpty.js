import FirstLoad from '../../../components/drafts/FirstLoad';
import { Button, EmptyState } from '../../../components/ui';
import { useI18n } from '../../../i18n';
import { choosePoolView, clearPoolFilters } from '../../../stores/poolStore';
import { countFilters, isEndedStatus } from '../../../utils/poolFilters';

/** Why the list is empty, and where else to look. `openMatches` counts those of any open status. */
export default function PoolEmpty({ view, openMatches }) {
  const { t } = useI18n();
  const searching = view.search.trim() !== '';
  const filtered = countFilters(view) > 0;

  if (!searching && !filtered && view.status === 'open') {
    return (
      <FirstLoad>
        <EmptyState
          icon="clipboard-check-outline"
          title={t('pool.empty.title')}
          message={t('pool.empty.line')}
        />
      </FirstLoad>
    );
  }

  const nothingOpen = searching && openMatches === 0 && !isEndedStatus(view.status);
  const offer = (label, onPress) => <Button variant="quiet" label={label} onPress={onPress} />;
  return (
    <FirstLoad>
      <EmptyState
        icon="text-search"
        title={t(nothingOpen ? 'pool.empty.noOpenMatch' : 'pool.empty.noMatch')}
        action={
          <>
            {openMatches > 0 &&
              offer(t('pool.empty.showOpen', { count: openMatches }), () =>
                choosePoolView({ status: 'open' }),
              )}
            {filtered && offer(t('pool.empty.withoutFilters'), clearPoolFilters)}
            {searching &&
              view.status !== 'ended' &&
              offer(t('pool.empty.searchEnded'), () => choosePoolView({ status: 'ended' }))}
          </>
        }
      />
    </FirstLoad>
  );
}
