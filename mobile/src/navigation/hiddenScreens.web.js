import { StyleSheet } from 'react-native';

// Unlike `visibility`, this is not inherited, so the browser restyles no descendant.
const styles = StyleSheet.create({ hidden: { contentVisibility: 'hidden' } });

/**
 * Detaching means `display: none` here. A list would then measure its rows as having no height,
 * render all of them and lose its scroll offset.
 */
export const HIDDEN_SCREENS = { detach: false, style: styles.hidden };
