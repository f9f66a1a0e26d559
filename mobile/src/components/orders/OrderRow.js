import { isUnfinished } from '@lanetend/rules';
import { memo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { useI18n } from '../../i18n';
import { space, textScale } from '../../theme';
import PropertyLine from '../properties/PropertyLine';
import { Card, FactLine, Icon, Text } from '../ui';
import DeadlineLine from './DeadlineLine';
import OrderFlags from './OrderFlags';
import OrderStatus from './OrderStatus';
import RowAction from './RowAction';
import UnacceptedLine from './UnacceptedLine';

const SYNC_TONES = { local: 'warning', conflict: 'warning', error: 'danger' };

/** The rest of a long description is on the order's page. Large text gets as many words. */
const descriptionLines = () => Math.round(2 * Math.max(1, textScale()));

const placeOf = ({ location, customerUnit, customerName }) =>
  [location, !location.includes(customerUnit) && customerUnit, customerName]
    .filter(Boolean)
    .join(' · ');

/**
 * An order in a list. Its handlers are given the order, and with `onDispatch` it has its one button.
 * With `checked` true or false it is a checkbox. `current` marks the one that is open beside the list.
 */
function OrderRow({
  order,
  now,
  showProperty = false,
  showAssignee = true,
  checked,
  current = false,
  onPress,
  onLongPress,
  onDispatch,
}) {
  const { t, formatInstant } = useI18n();
  const isCheckbox = checked !== undefined;
  const taps = {
    onPress: onPress && (() => onPress(order)),
    onLongPress: onLongPress && (() => onLongPress(order)),
  };

  // The last lines share a row with the button, so they lie outside the card's own control.
  const foot = (
    <View style={styles.foot}>
      <Pressable accessible={false} tabIndex={-1} style={styles.progress} {...taps}>
        {showAssignee && order.assigneeId ? (
          <FactLine icon="account-outline">{order.assigneeName}</FactLine>
        ) : null}
        {isUnfinished(order) ? (
          <DeadlineLine order={order} now={now} />
        ) : (
          <FactLine icon="calendar-check-outline">
            {t(`pool.row.since.${order.status}`, {
              time: formatInstant(order.closedAt ?? order.completedAt ?? order.updatedAt),
            })}
          </FactLine>
        )}
        <OrderFlags order={order} />
        <UnacceptedLine order={order} now={now} />
      </Pressable>
      {onDispatch && <RowAction order={order} disabled={isCheckbox} onDispatch={onDispatch} />}
    </View>
  );

  return (
    <Card
      testID="order-row"
      tone={checked || current ? 'active' : SYNC_TONES[order.syncState]}
      role={isCheckbox ? 'checkbox' : undefined}
      aria-checked={checked}
      aria-current={current || undefined}
      actions={foot}
      {...taps}
    >
      <View style={styles.head}>
        {isCheckbox && (
          <Icon
            name={checked ? 'checkbox-marked' : 'checkbox-blank-outline'}
            color={checked ? 'accent' : 'outline'}
          />
        )}
        <Text variant="overline" color="caption" style={styles.number}>
          {[order.number, t(`vocabulary.trade.${order.type}`)].filter(Boolean).join(' · ')}
        </Text>
        <OrderStatus order={order} />
      </View>
      <View style={styles.facts}>
        <Text testID="order-row-description" variant="lead" numberOfLines={descriptionLines()}>
          {order.description}
        </Text>
        {showProperty && <PropertyLine id={order.propertyId} />}
        <FactLine icon="map-marker-outline">{placeOf(order)}</FactLine>
      </View>
    </Card>
  );
}

export default memo(OrderRow);

const styles = StyleSheet.create({
  head: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  number: { flexGrow: 1, letterSpacing: 0.4 },
  facts: { gap: space.xs },
  foot: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    gap: space.sm,
    marginTop: space.xs - space.lg,
  },
  progress: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexGrow: 1,
    flexBasis: '52%',
    alignSelf: 'stretch',
    alignContent: 'flex-start',
    alignItems: 'center',
    columnGap: space.md,
    rowGap: space.xs,
  },
});
