import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import { columnWidth, space, useStyles } from '../../theme';
import KeyboardRoom from './KeyboardRoom';
import ScrollArea from './ScrollArea';
import useSafePadding from './useSafePadding';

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
  const safePadding = useSafePadding();
  const isAboveTabs = useContext(BottomTabBarHeightContext) !== undefined;

  const column = [styles.column, { maxWidth: columnWidth[width] }];
  const paddingBottom = isAboveTabs ? 0 : safePadding.paddingBottom;

  return (
    <KeyboardRoom spare={paddingBottom} testID={testID} style={styles.page}>
      <View style={[styles.fill, safePadding, { paddingBottom }]}>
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
    </KeyboardRoom>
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
