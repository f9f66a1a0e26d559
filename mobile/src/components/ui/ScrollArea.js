import { createContext, useCallback, useContext, useRef } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';

import { space } from '../../theme';
import useBusyPress from './useBusyPress';

const RevealContext = createContext(() => {});

/** Returns `reveal(view)`, which scrolls the screen or panel around the caller to that view. */
export const useReveal = () => useContext(RevealContext);

export default function ScrollArea({ onRefresh, children }) {
  const scroller = useRef(null);
  const content = useRef(null);
  const [refreshing, refresh] = useBusyPress(onRefresh);

  const reveal = useCallback((view) => {
    view.measureLayout(content.current, (_left, top) =>
      scroller.current?.scrollTo({ y: Math.max(0, top - space.lg) }),
    );
  }, []);

  return (
    <ScrollView
      ref={scroller}
      // Lets a keyboard scroll a page that holds no control.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && <RefreshControl refreshing={refreshing} onRefresh={refresh} />}
      contentContainerStyle={styles.grow}
    >
      <View ref={content} collapsable={false} style={styles.grow}>
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1 } });
