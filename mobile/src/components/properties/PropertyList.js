import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useOpenCounts } from '../../stores/propertyStore';
import { space } from '../../theme';
import { CardList, Text, useIsInitialRender } from '../ui';
import PropertyRow from './PropertyRow';

// Rows hold no state. Keyed by place, the best match stays first for a screen reader and Tab too.
const placeOf = (_row, index) => String(index);

const FROM_THE_TOP = { disabled: true };

/** Enough to fill a tall screen. FlashList computes a layout for every row before it draws any. */
const INITIAL_ROW_COUNT = 30;

const DRAW_DISTANCE = 150;

/** Each of `rows` has a `property`, and may have a `heading` and the runs that a search matched. */
export default function PropertyList({ rows, chosenIds, several, onPress, onScroll, ...list }) {
  const openCounts = useOpenCounts();
  const isInitialRender = useIsInitialRender();

  // Until the list is touched, focused or scrolled, a keystroke renders the visible rows only.
  const [drawDistance, setDrawDistance] = useState(0);
  const renderOffscreenRows = () => setDrawDistance(DRAW_DISTANCE);

  const renderRow = useCallback(
    ({ item: row }) => (
      <>
        {row.heading && (
          <Text
            role="heading"
            aria-level={3}
            variant="overline"
            color="caption"
            style={styles.heading}
          >
            {row.heading}
          </Text>
        )}
        <PropertyRow
          property={row.property}
          nameRuns={row.nameRuns}
          codeRuns={row.codeRuns}
          openCount={openCounts.get(row.property.id)}
          chosen={chosenIds.has(row.property.id)}
          several={several}
          onPress={onPress}
        />
      </>
    ),
    [chosenIds, onPress, openCounts, several],
  );

  return (
    <CardList
      testID="property-list"
      data={isInitialRender ? rows.slice(0, INITIAL_ROW_COUNT) : rows}
      renderItem={renderRow}
      keyExtractor={placeOf}
      maintainVisibleContentPosition={FROM_THE_TOP}
      drawDistance={drawDistance}
      onTouchStart={renderOffscreenRows}
      onFocus={renderOffscreenRows}
      onScroll={() => {
        renderOffscreenRows();
        onScroll();
      }}
      {...list}
    />
  );
}

const styles = StyleSheet.create({ heading: { marginTop: space.xs, marginBottom: -space.xs } });
