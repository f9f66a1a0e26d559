import { useCallback } from 'react';
import { StyleSheet } from 'react-native';

import { useOpenCounts } from '../../stores/propertyStore';
import { space } from '../../theme';
import { CardList, Text } from '../ui';
import PropertyRow from './PropertyRow';

// Rows hold no state. Keyed by place, the best match stays first for a screen reader and Tab too.
const placeOf = (_row, index) => String(index);

const FROM_THE_TOP = { disabled: true };

/** Each of `rows` has a `property`, and may have a `heading` and the runs that a search matched. */
export default function PropertyList({ rows, chosenIds, several, onPress, ...list }) {
  const openCounts = useOpenCounts();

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
          row={row}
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
      data={rows}
      renderItem={renderRow}
      keyExtractor={placeOf}
      maintainVisibleContentPosition={FROM_THE_TOP}
      drawDistance={150}
      {...list}
    />
  );
}

const styles = StyleSheet.create({ heading: { marginTop: space.xs, marginBottom: -space.xs } });
