import { formatYuan } from '@lanetend/rules';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { hasLargeText } from '../../components/hasLargeText';
import { Card, Text } from '../../components/ui';
import { useI18n } from '../../i18n';
import { columnWidth, space, textScale, useStyles } from '../../theme';
import useFigureFormats from './useFigureFormats';

const ONE_LINE_FROM = 680;
const NARROWEST_CELL = 76;

/** One line a person where that fits. Otherwise the figures wrap under the name, each with its label. */
export default function AssigneeTable({ people }) {
  const { t } = useI18n();
  const { formatMedian, formatOnTime } = useFigureFormats();
  const styles = useStyles(themedStyles);
  const width = Math.min(useWindowDimensions().width, columnWidth.page);
  const isOneLine = width / textScale() >= ONE_LINE_FROM;
  const nameStyle = isOneLine ? styles.name : styles.nameAbove;
  const wrappedStyle = hasLargeText() ? styles.cellAlone : styles.cellInGrid;
  const cellStyle = isOneLine ? styles.cell : wrappedStyle;

  const columns = [
    [t('report.completed'), (person) => person.completed],
    [t('report.onTimeRate'), formatOnTime],
    [t('report.overdue'), (person) => person.overdue],
    [t('report.accepting'), (person) => formatMedian(person.medianToAccept)],
    [t('report.completing'), (person) => formatMedian(person.medianToComplete)],
    [t('report.charged'), (person) => formatYuan(person.chargedCents)],
  ];

  return (
    <Card caption={t('report.byPerson')}>
      <View role="table" aria-label={t('report.byPerson')}>
        {isOneLine && (
          <View role="row" style={styles.row}>
            <View role="columnheader" style={nameStyle}>
              <Label>{t('vocabulary.orderField.assignee')}</Label>
            </View>
            {columns.map(([label]) => (
              <View key={label} role="columnheader" style={cellStyle}>
                <Label>{label}</Label>
              </View>
            ))}
          </View>
        )}
        {people.map((person) => (
          <View key={person.assigneeId} role="row" style={[styles.row, styles.ruled]}>
            <View role="rowheader" style={nameStyle}>
              <Text variant="lead">{person.assigneeName}</Text>
            </View>
            {columns.map(([label, read]) => (
              <View key={label} role="cell" accessible style={cellStyle}>
                {!isOneLine && <Label>{label}</Label>}
                <Text style={cellStyle === styles.cellAlone && styles.atEnd}>{read(person)}</Text>
              </View>
            ))}
          </View>
        ))}
      </View>
    </Card>
  );
}

const Label = (props) => <Text variant="note" color="caption" {...props} />;

const themedStyles = ({ colors }) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'baseline',
      gap: space.sm,
      paddingVertical: space.md,
    },
    ruled: { borderTopWidth: 1, borderColor: colors.rule },
    name: { flex: 1.3 },
    cell: { flex: 1, alignItems: 'flex-end' },
    nameAbove: { width: '100%' },
    cellInGrid: { flexGrow: 1, flexBasis: '28%', minWidth: NARROWEST_CELL * textScale() },
    cellAlone: {
      width: '100%',
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'baseline',
      columnGap: space.sm,
    },
    atEnd: { flexGrow: 1, textAlign: 'right' },
  });
