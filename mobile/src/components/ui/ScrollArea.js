import { createContext, useContext, useState } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';

import { createScrolling, NO_SCROLLING } from './scrolling';
import useBusyPress from './useBusyPress';

const ScrollingContext = createContext(NO_SCROLLING);

/** The controls of the screen or panel that scrolls around the caller. */
export const useScrolling = () => useContext(ScrollingContext);

/** Returns `reveal(view)`, which scrolls to that view. */
export const useReveal = () => useScrolling().reveal;

export function OutsideScrollArea({ children }) {
  return <ScrollingContext value={NO_SCROLLING}>{children}</ScrollingContext>;
}

export default function ScrollArea({ onRefresh, children }) {
  const [{ scrollerProps, content, controls }] = useState(createScrolling);
  const [refreshing, refresh] = useBusyPress(onRefresh);

  return (
    <ScrollView
      {...scrollerProps}
      // Lets a keyboard scroll a page that holds no control.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={
        onRefresh ? <RefreshControl refreshing={refreshing} onRefresh={refresh} /> : undefined
      }
      contentContainerStyle={styles.grow}
    >
      <View ref={content} collapsable={false} style={styles.grow}>
        <ScrollingContext value={controls}>{children}</ScrollingContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1 } });
