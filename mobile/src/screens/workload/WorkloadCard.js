import { StyleSheet, View } from 'react-native';

import CallButton from '../../components/CallButton';
import { hasLargeText } from '../../components/hasLargeText';
import useDesk from '../../components/useDesk';
import { Card, Column, InitialsDisc, Pill, Row, Text } from '../../components/ui';
import { useI18n } from '../../i18n';
import { height, radius, space, useStyles } from '../../theme';

const PART_INKS = { overdue: 'danger', unaccepted: 'info', onHold: 'textQuiet' };

/** One person's load. The bar is drawn against the `heaviest` load in the list. */
export default function WorkloadCard({ person, load, heaviest, onPress }) {
  const { t, formatList } = useI18n();
  const styles = useStyles(themedStyles);
  const atDesk = useDesk();
  const trades = formatList(person.trades.map((type) => t(`vocabulary.trade.${type}`)));
  const share = (count) => ({ width: `${(100 * count) / heaviest}%` });

  return (
    <View testID="workload-card">
      <Card onPress={onPress}>
        <View style={atDesk ? [styles.abreast, styles.besideCall] : styles.stacked}>
          <Row
            gap="md"
            fill={atDesk}
            style={[styles.who, !atDesk && person.phone && styles.besideCall]}
          >
            {!hasLargeText() && <InitialsDisc name={person.name} tone="neutral" />}
            <Column fill style={styles.names}>
              <Text variant="lead">{person.name}</Text>
              {trades ? (
                <Text variant="note" color="textQuiet">
                  {trades}
                </Text>
              ) : null}
            </Column>
            {load.open === 0 && (
              <Pill tone="success" label={t('pool.load.free')} style={styles.free} />
            )}
          </Row>
          {load.open > 0 && (
            <Column gap="sm" style={atDesk && styles.wideLoad}>
              <View style={styles.bar}>
                <View style={[styles.late, share(load.overdue)]} />
                <View style={[styles.inTime, share(load.open - load.overdue)]} />
              </View>
              <Row wrap style={styles.figures}>
                <Text strong>{t('pool.load.open', { count: load.open })}</Text>
                {Object.entries(PART_INKS).map(
                  ([part, ink]) =>
                    load[part] > 0 && (
                      <Text key={part} color={ink}>
                        {t(`pool.load.${part}`, { count: load[part] })}
                      </Text>
                    ),
                )}
              </Row>
            </Column>
          )}
        </View>
      </Card>
      <CallButton phone={person.phone} name={person.name} style={styles.call} />
    </View>
  );
}

const themedStyles = ({ colors, tones }) =>
  StyleSheet.create({
    stacked: { gap: space.md },
    abreast: { flexDirection: 'row', alignItems: 'center', gap: space.md },
    who: { minHeight: height.touch },
    besideCall: { paddingRight: height.touch + space.md },
    free: { alignSelf: 'center' },
    wideLoad: { flex: 1.6 },
    names: { gap: 2 },
    call: { position: 'absolute', top: space.lg, right: space.lg },
    bar: {
      flexDirection: 'row',
      height: 6,
      backgroundColor: colors.rule,
      borderRadius: radius.round,
      overflow: 'hidden',
    },
    late: { backgroundColor: tones.danger.solid },
    inTime: { backgroundColor: colors.outline },
    figures: { columnGap: space.md, rowGap: 2 },
  });
