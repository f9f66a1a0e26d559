import { ORDER_STATUSES } from '@lanetend/rules';
import { memo, useCallback, useEffect, useRef } from 'react';
import { Dimensions, ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '../../../components/ui';
import { useI18n } from '../../../i18n';
import { choosePoolView } from '../../../stores/poolStore';
import { space } from '../../../theme';
import useSideBySide from './useSideBySide';

/** How much of the chips before the selected one stays in view, if that one still fits. */
const MAX_LEADING_WIDTH = 120;

const StatusChip = memo(function StatusChip({ value, selected, onChipLayout, ...chip }) {
  return (
    <Chip
      role="radio"
      selected={selected}
      onPress={() => choosePoolView({ status: value })}
      onLayout={({ nativeEvent: { layout } }) => onChipLayout({ value, selected, layout })}
      {...chip}
    />
  );
});

function getScrollOffset({ x, width }) {
  const spareWidth = Dimensions.get('window').width - width - space.page;
  const leadingWidth = Math.max(0, Math.min(spareWidth, MAX_LEADING_WIDTH));
  return Math.max(0, x - leadingWidth);
}

/** One line that slides under a thumb and keeps the chosen chip in view. At a desk it wraps. */
export default function StatusChips({ status, counts }) {
  const { t, optionsOf } = useI18n();
  const wraps = useSideBySide();
  const scrollView = useRef(null);
  const scrollOffsets = useRef({});

  useEffect(() => {
    scrollView.current?.scrollTo({ x: scrollOffsets.current[status] ?? 0, animated: true });
  }, [status]);

  const handleChipLayout = useCallback(({ value, selected, layout }) => {
    const x = getScrollOffset(layout);
    if (selected && x !== scrollOffsets.current[value]) {
      scrollView.current?.scrollTo({ x, animated: false });
    }
    scrollOffsets.current[value] = x;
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
          onChipLayout={handleChipLayout}
        />
      ))}
    </View>
  );

  if (wraps) return chips;
  return (
    <ScrollView
      ref={scrollView}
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
