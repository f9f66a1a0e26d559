import { FlashList } from '@shopify/flash-list';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../../theme';
import Column from './Column';
import { LIST_SCROLL_VIEW_PROPS } from './listScrollViewProps';
import useBusyPress from './useBusyPress';

const idOf = (item) => item.id;

/**
 * A virtualised list with the page's margins, for a `Screen` or `Panel` that does not scroll.
 * `header` runs from edge to edge and scrolls away. Other props go to the `FlashList`.
 */
export default function CardList({ renderItem, header, empty, footer, onRefresh, ...props }) {
  const [refreshing, refresh] = useBusyPress(onRefresh);
  const renderPadded = useCallback(
    (row) => <Column padded>{renderItem(row)}</Column>,
    [renderItem],
  );

  return (
    <FlashList
      renderItem={renderPadded}
      keyExtractor={idOf}
      ListHeaderComponent={header}
      ListEmptyComponent={empty ? <Column padded>{empty}</Column> : null}
      ListFooterComponent={
        <View style={styles.end}>{footer ? <Column padded>{footer}</Column> : null}</View>
      }
      refreshing={refreshing}
      onRefresh={onRefresh && refresh}
      keyboardShouldPersistTaps="handled"
      overrideProps={LIST_SCROLL_VIEW_PROPS}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ end: { paddingBottom: space.xl } });
