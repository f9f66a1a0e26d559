import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Column, Icon, Notice, Row, Tappable, Text } from '../../../components/ui';
import { useI18n } from '../../../i18n';
import { space } from '../../../theme';

const SHOWN = 3;

/** Points out the open orders at a place, so that one fault is not reported twice. */
export default function OrdersHere({ orders }) {
  const { t } = useI18n();
  const navigation = useNavigation();
  if (orders.length === 0) return null;

  const standing = ({ number, status }) =>
    number ? `${number} · ${t(`vocabulary.status.${status}`)}` : t('vocabulary.status.draft');

  return (
    <Notice
      tone="warning"
      icon="map-marker-alert-outline"
      title={t('order.new.openHere', { count: orders.length })}
      testID="orders-here"
      style={styles.notice}
    >
      {orders.slice(0, SHOWN).map((order) => (
        <Tappable
          key={order.id}
          onPress={() => navigation.navigate('OrderDetail', { id: order.id })}
        >
          <Row>
            <Column fill style={styles.words}>
              <Text numberOfLines={2}>{order.description}</Text>
              <Text variant="note" color="textQuiet">
                {standing(order)}
              </Text>
            </Column>
            <Icon name="chevron-right" color="warning" />
          </Row>
        </Tappable>
      ))}
    </Notice>
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: space.xs },
  words: { gap: 2, paddingVertical: space.xs },
});
