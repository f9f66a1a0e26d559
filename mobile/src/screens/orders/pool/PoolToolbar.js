import { StyleSheet, View } from 'react-native';

import WorkHeader from '../../../components/orders/WorkHeader';
import { useI18n } from '../../../i18n';
import { columnWidth, space } from '../../../theme';
import FilterSummary from './FilterSummary';
import PoolSearch from './PoolSearch';
import PoolTools from './PoolTools';
import StatusChips from './StatusChips';

/** All that stands over the rows: four lines on a phone, and two at a desk. */
export default function PoolToolbar({ pool, selection, atDesk }) {
  const { t } = useI18n();
  const { view, ended, counts, overdueCount, query } = pool;

  const search = (
    <PoolSearch
      view={view}
      count={ended ? null : query.items.length}
      isPanelOpen={pool.isFilterPanelOpen}
      setPanelOpen={pool.setFilterPanelOpen}
      style={atDesk ? styles.searchInHeader : styles.searchLine}
    />
  );
  const chips = <StatusChips status={view.status} counts={counts} />;
  const summary = <FilterSummary view={view} />;
  const tools = query.items?.length > 0 && (
    <PoolTools view={view} overdueCount={overdueCount} selection={selection} atDesk={atDesk} />
  );

  return (
    <>
      <WorkHeader title={t('pool.title')} beside={atDesk && search} />
      {atDesk ? (
        <View style={styles.bar}>
          <View style={styles.line}>
            {chips}
            {tools}
          </View>
          {summary}
        </View>
      ) : (
        <>
          {search}
          {chips}
          {summary}
          {tools}
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  searchInHeader: { width: columnWidth.narrow },
  searchLine: { paddingHorizontal: space.page, paddingTop: space.md },
  bar: { paddingBottom: space.sm },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
});
