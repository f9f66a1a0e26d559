import { StyleSheet, View } from 'react-native';

import { Button, Text } from '../../../components/ui';
import { useI18n } from '../../../i18n';
import { clearPoolFilters } from '../../../stores/poolStore';
import { useStaffMember } from '../../../stores/staffStore';
import { radius, space, useStyles } from '../../../theme';
import { FLAG_LABELS, flagsOn } from './flagFilters';

/** Names every filter that is on, since one remembered from yesterday would otherwise hide orders. */
export default function FilterSummary({ view }) {
  const { t } = useI18n();
  const styles = useStyles(themedStyles);
  const assignee = useStaffMember(view.assigneeId);

  const names = [
    ...view.types.map((type) => t(`vocabulary.trade.${type}`)),
    ...view.priorities.map((priority) => t(`vocabulary.priority.${priority}`)),
    ...(view.assigneeId ? [assignee?.name ?? t('pool.filter.formerStaff')] : []),
    ...flagsOn(view).map((flag) => t(FLAG_LABELS[flag])),
  ];
  if (names.length === 0) return null;

  return (
    <View testID="filter-summary" style={styles.strip}>
      <Text color="active" style={styles.names}>
        {t('pool.filter.summary', { names: names.join(' · ') })}
      </Text>
      <Button
        variant="link"
        color="active"
        label={t('pool.filter.clear')}
        onPress={clearPoolFilters}
      />
    </View>
  );
}

const themedStyles = ({ tones }) =>
  StyleSheet.create({
    strip: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'flex-end',
      columnGap: space.md,
      marginHorizontal: space.page,
      marginTop: space.xs,
      paddingHorizontal: space.md,
      backgroundColor: tones.active.tint,
      borderRadius: radius.control,
    },
    names: { flexGrow: 1, flexBasis: '55%', paddingVertical: space.sm },
  });
