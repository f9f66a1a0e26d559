import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { columnWidth, space, useStyles } from '../../theme';
import ScrollArea from './ScrollArea';

/**
 * A page that keeps clear of the system's bars and the keyboard, in a column of the given `width`.
 * `header` and `footer` stay in place. Turn `scroll` off for a list, which scrolls by itself.
 */
export default function Screen({
  header,
  footer,
  scroll = true,
  width = 'page',
  onRefresh,
  children,
  testID,
}) {
  const styles = useStyles(themedStyles);
  const insets = useSafeAreaInsets();
  const isAboveTabs = useContext(BottomTabBarHeightContext) !== undefined;

  const column = [styles.column, { maxWidth: columnWidth[width] }];
  const safeArea = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: isAboveTabs ? 0 : insets.bottom,
    paddingLeft: insets.left,
  };

  // Android draws edge to edge and no longer resizes for the keyboard, so both systems need padding.
  return (
    <KeyboardAvoidingView behavior="padding" testID={testID} style={styles.page}>
      <View style={[styles.fill, safeArea]}>
        {header ? <View style={column}>{header}</View> : null}
        {scroll ? (
          <ScrollArea onRefresh={onRefresh}>
            <View style={[column, styles.content]}>{children}</View>
          </ScrollArea>
        ) : (
          <View style={[column, styles.fill]}>{children}</View>
        )}
        {footer ? <View style={[column, styles.footer]}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const themedStyles = ({ colors }) =>
  StyleSheet.create({
    page: { flex: 1, backgroundColor: colors.page },
    fill: { flex: 1 },
    column: { alignSelf: 'center', width: '100%' },
    content: {
      flexGrow: 1,
      gap: space.lg,
      paddingHorizontal: space.page,
      paddingTop: space.lg,
      paddingBottom: space.xl,
    },
    footer: {
      gap: space.sm,
      paddingHorizontal: space.page,
      paddingVertical: space.md,
      borderTopWidth: 1,
      borderColor: colors.rule,
    },
  });
