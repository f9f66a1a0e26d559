import { ORDER_STATUSES } from '@lanetend/rules';
import { memo, useCallback, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '../../../components/ui';
import { useI18n } from '../../../i18n';
import { choosePoolView } from '../../../stores/poolStore';
import { space } from '../../../theme';
import useSideBySide from './useSideBySide';

/** This much of the chips before the chosen one stays in view. */
const LEAD_IN = 120;

const StatusChip = memo(function StatusChip({ value, selected, onPlace, ...chip }) {
  return (
    <Chip
      role="radio"
      selected={selected}
      onPress={() => choosePoolView({ status: value })}
      onLayout={({ nativeEvent }) => onPlace({ value, selected, left: nativeEvent.layout.x })}
      {...chip}
    />
  );
});

const slideTo = (slider, left, animated) =>
  slider.current?.scrollTo({ x: Math.max(0, left - LEAD_IN), animated });

/** One line that slides under a thumb and keeps the chosen chip in view. At a desk it wraps. */
export default function StatusChips({ status, counts }) {
  const { t, optionsOf } = useI18n();
  const wraps = useSideBySide();
  const slider = useRef(null);
  const lefts = useRef({});

  useEffect(() => {
    slideTo(slider, lefts.current[status] ?? 0, true);
  }, [status]);

  const notePlace = useCallback(({ value, selected, left }) => {
    if (selected && left !== lefts.current[value]) slideTo(slider, left, false);
    lefts.current[value] = left;
  }, []);

  const options = [
    { value: 'open', label: t('pool.allOpen') },
    ...optionsOf('vocabulary.status', ORDER_STATUSES),
    // Only a search that found nothing open leads here.
    ...(status === 'ended' ? [{ value: 'ended', label: t('pool.allEnded') }] : []),
  ];
  const chips = (
    <View
      role="radiogroup"
      aria-label={t('vocabulary.orderField.status')}
      style={[styles.chips, wraps && styles.wrapped]}
    >
      {options.map(({ value, label }) => (
        <StatusChip
          key={value}
          value={value}
          label={label}
          count={counts[value]}
          selected={value === status}
          onPlace={notePlace}
        />
      ))}
    </View>
  );

  if (wraps) return chips;
  return (
    <ScrollView
      ref={slider}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    columnGap: space.sm,
    paddingHorizontal: space.page,
    paddingTop: space.sm,
  },
  wrapped: { flexWrap: 'wrap', paddingRight: 0 },
});
