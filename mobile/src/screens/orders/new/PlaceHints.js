import { useMemo } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Chip, Row } from '../../../components/ui';
import { useI18n } from '../../../i18n';
import { useUser } from '../../../stores/sessionStore';
import { useWork } from '../../../stores/workStore';
import OrdersHere from './OrdersHere';
import { openOrdersAt, placesOf, suggestLocations } from './places';

/** Under the location: recent ones to tap, and the orders already open at the one entered. */
export default function PlaceHints({ exceptId }) {
  const { t } = useI18n();
  const { id: userId } = useUser();
  const { setValue } = useFormContext();
  const [propertyId, typed] = useWatch({ name: ['propertyId', 'location'] });
  const orders = useWork((work) => work.orders);

  const places = useMemo(() => {
    const others = orders.filter(
      (order) => order.propertyId === propertyId && order.id !== exceptId,
    );
    return placesOf(others, userId);
  }, [exceptId, orders, propertyId, userId]);
  const suggestions = suggestLocations(places, typed);

  return (
    <>
      {suggestions.length > 0 && (
        <Row wrap role="group" aria-label={t('order.new.recentLocations')} style={styles.chips}>
          {suggestions.map((location) => (
            <Chip
              key={location}
              icon="history"
              label={location}
              onPress={() => setValue('location', location, { shouldValidate: true })}
            />
          ))}
        </Row>
      )}
      <OrdersHere orders={openOrdersAt(places, typed)} />
    </>
  );
}

const styles = StyleSheet.create({ chips: { rowGap: 0 } });
