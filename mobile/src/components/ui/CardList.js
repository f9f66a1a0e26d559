import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../../theme';
import Column from './Column';
import ListCell from './ListCell';
import { LIST_SCROLL_VIEW_PROPS } from './listScrollViewProps';
import useBusyPress from './useBusyPress';

const idOf = (item) => item.id;

// By default FlashList mounts two rows, measures them, and repeats until the viewport is full.
// A batch never exceeds the rows that it estimates to be visible.
const OVERRIDE_PROPS = { ...LIST_SCROLL_VIEW_PROPS, initialDrawBatchSize: 20 };

/**
 * A virtualised list with the page's margins, for a `Screen` or `Panel` that does not scroll.
 * `header` runs from edge to edge and scrolls away. Other props go to the `FlashList`.
 */
export default function CardList({ header, empty, footer, onRefresh, ...props }) {
  const [refreshing, refresh] = useBusyPress(onRefresh);
  const footerElement = useMemo(
    () => <View style={styles.end}>{footer ? <Column padded>{footer}</Column> : null}</View>,
    [footer],
  );

  return (
    <FlashList
      CellRendererComponent={ListCell}
      keyExtractor={idOf}
      ListHeaderComponent={header}
      ListEmptyComponent={empty ? <Column padded>{empty}</Column> : null}
      ListFooterComponent={footerElement}
      refreshing={refreshing}
      onRefresh={onRefresh && refresh}
      keyboardShouldPersistTaps="handled"
      overrideProps={OVERRIDE_PROPS}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ end: { paddingBottom: space.xl } });
