import { useMemo } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Chip, Row } from '../../../components/ui';
import { useI18n } from '../../../i18n';
import { useReportedPlaces } from '../../../stores/placeStore';
import { useWork } from '../../../stores/workStore';
import OrdersHere from './OrdersHere';
import { openOrdersAt, placesOf, suggestLocations } from './places';

/** Under the location: recent ones to tap, and the orders already open at the one entered. */
export default function PlaceHints({ exceptId }) {
  const { t } = useI18n();
  const { setValue } = useFormContext();
  const [propertyId, typed] = useWatch({ name: ['propertyId', 'location'] });
  const orders = useWork((work) => work.orders);
  const reported = useReportedPlaces();

  const places = useMemo(() => {
    const isHere = (record) => record.propertyId === propertyId;
    const others = orders.filter((order) => isHere(order) && order.id !== exceptId);
    return placesOf(reported.filter(isHere), others);
  }, [exceptId, orders, propertyId, reported]);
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
