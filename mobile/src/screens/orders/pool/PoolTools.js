import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import ExportButton from '../../../components/report/ExportButton';
import { Icon, Tappable, Text } from '../../../components/ui';
import { useI18n } from '../../../i18n';
import { choosePoolView } from '../../../stores/poolStore';
import { radius, space } from '../../../theme';
import { isEndedStatus, toOrdersQuery } from '../../../utils/poolFilters';

const sortBy = (sort) => choosePoolView({ sort });
const showOverdue = (overdue) => choosePoolView({ overdue });

/** A tap calls `onPress(value)`. */
const Tool = memo(function Tool({ icon, words, color = 'textQuiet', value, onPress, ...tappable }) {
  return (
    <Tappable style={styles.tool} onPress={() => onPress(value)} {...tappable}>
      <Icon name={icon} size={16} color={color} />
      <Text color={color} strong>
        {words}
      </Text>
    </Tappable>
  );
});

/** The line over the rows: what is late, the order of the rows, and selecting several. */
export default function PoolTools({ view, overdueCount, selection, atDesk }) {
  const { t } = useI18n();
  const otherSort = view.sort === 'deadline' ? 'newest' : 'deadline';
  const sortName = t(`pool.sort.${view.sort}`);

  return (
    <View style={[styles.tools, atDesk && styles.airy]}>
      {!isEndedStatus(view.status) && (
        <Tool
          testID="pool-sort"
          icon="swap-vertical"
          words={sortName}
          label={t('pool.sort.label', { current: sortName, next: t(`pool.sort.${otherSort}`) })}
          value={otherSort}
          onPress={sortBy}
        />
      )}
      {overdueCount > 0 && (
        <Tool
          role="checkbox"
          aria-checked={view.overdue}
          icon={view.overdue ? 'check' : 'clock-alert-outline'}
          color="danger"
          words={t('pool.load.overdue', { count: overdueCount })}
          value={!view.overdue}
          onPress={showOverdue}
        />
      )}
      <View style={[styles.end, atDesk && styles.airy]}>
        {atDesk && <ExportButton variant="link" filters={toOrdersQuery(view)} />}
        {selection && (
          <Tool
            testID="pool-select"
            role="checkbox"
            aria-checked={Boolean(selection.ticked)}
            icon={
              selection.ticked ? 'checkbox-multiple-marked' : 'checkbox-multiple-marked-outline'
            }
            color="accentText"
            words={t('pool.select.start')}
            onPress={selection.ticked ? selection.end : selection.start}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tools: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.md,
    paddingHorizontal: space.page,
  },
  end: { flexDirection: 'row', alignItems: 'center', marginLeft: 'auto' },
  airy: { columnGap: space.lg },
  tool: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    borderRadius: radius.inner,
  },
});
