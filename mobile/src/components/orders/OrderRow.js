import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useI18n } from '../../i18n';
import { space, useStyles } from '../../theme';
import { preventHyphenBreaks } from '../../utils/preventHyphenBreaks';
import PropertyLine from '../properties/PropertyLine';
import { cardSurface, FactLine, Icon } from '../ui';
import OrderFlags from './OrderFlags';
import OrderStatus from './OrderStatus';
import { HolderLines, WhenLine } from './ProgressLines';
import RowAction from './RowAction';
import RowAtDesk from './RowAtDesk';
import RowInHand from './RowInHand';

const formatPlace = ({ location, customerUnit, customerName }) =>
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
  atDesk = false,
  showProperty = false,
  showAssignee = true,
  checked,
  current = false,
  onPress,
  onLongPress,
  onDispatch,
}) {
  const { t } = useI18n();
  const styles = useStyles(themedStyles);
  const isCheckbox = checked !== undefined;
  const Layout = atDesk ? RowAtDesk : RowInHand;
  const pillsStyle = [styles.pills, atDesk && styles.alignedRight];

  return (
    <View
      testID="order-row"
      style={[styles.card, checked || current ? styles.chosen : styles[order.syncState]]}
    >
      <Layout
        taps={{
          onPress: () => onPress(order),
          onLongPress: onLongPress && (() => onLongPress(order)),
        }}
        state={{
          role: isCheckbox ? 'checkbox' : 'button',
          'aria-checked': checked,
          'aria-current': current || undefined,
        }}
        tick={
          isCheckbox && (
            <Icon
              name={checked ? 'checkbox-marked' : 'checkbox-blank-outline'}
              color={checked ? 'accent' : 'outline'}
            />
          )
        }
        name={[order.number, t(`vocabulary.trade.${order.type}`)].filter(Boolean).join(' · ')}
        description={order.description}
        pills={
          <View style={pillsStyle}>
            <OrderFlags order={order} style={pillsStyle} />
            <OrderStatus order={order} />
          </View>
        }
        property={showProperty && <PropertyLine id={order.propertyId} />}
        place={
          <FactLine icon="map-marker-outline">{preventHyphenBreaks(formatPlace(order))}</FactLine>
        }
        when={<WhenLine order={order} now={now} />}
        holder={<HolderLines order={order} now={now} named={showAssignee} />}
        action={
          onDispatch && <RowAction order={order} disabled={isCheckbox} onDispatch={onDispatch} />
        }
      />
    </View>
  );
}

export default memo(OrderRow);

const themedStyles = ({ colors, tones }) =>
  StyleSheet.create({
    card: cardSurface(colors),
    chosen: { borderColor: tones.active.solid },
    local: { borderColor: tones.warning.solid },
    conflict: { borderColor: tones.warning.solid },
    error: { borderColor: tones.danger.solid },
    pills: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs, maxWidth: '100%' },
    alignedRight: { justifyContent: 'flex-end' },
  });
