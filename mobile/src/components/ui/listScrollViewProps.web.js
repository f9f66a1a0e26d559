import { StyleSheet } from 'react-native';

const styles = StyleSheet.create({ scrollView: { overflowY: 'scroll' } });

/**
 * A desktop scrollbar takes width from the rows. With `overflowY: 'auto'`, a list that nearly fits
 * toggles the scrollbar as its text rewraps, and FlashList remeasures until React throws
 * "Maximum update depth exceeded". A permanent scrollbar keeps the row width constant.
 */
export const LIST_SCROLL_VIEW_PROPS = {
  style: styles.scrollView,
  // RefreshControl is a no-op wrapper in react-native-web, and would receive `style` as well.
  refreshControl: undefined,
};
