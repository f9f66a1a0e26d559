import {
  KeyboardAvoidingView,
  Modal,
  StyleSheet,
  TouchableWithoutFeedback,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useI18n } from '../../i18n';
import { columnWidth, motion, radius, space, useStyles } from '../../theme';
import { cardSurface } from './Card';
import IconButton from './IconButton';
import ScrollArea from './ScrollArea';
import Text from './Text';
import useIsUncovered from './useIsUncovered';

/**
 * A surface over the screen, placed at the `bottom` or the `center`. Back, Escape and a tap outside
 * call `onClose`. With `scroll` off it is tall and has no margins, for a list.
 */
export default function Panel({
  visible = true,
  title,
  onClose,
  onDismiss,
  placement = 'bottom',
  scroll = true,
  footer,
  children,
  testID,
}) {
  const { t } = useI18n();
  const styles = useStyles(themedStyles);
  const insets = useSafeAreaInsets();
  const isUncovered = useIsUncovered();
  const atBottom = placement === 'bottom';

  const clearance = {
    marginTop: insets.top + space.xl,
    ...(atBottom ? { paddingBottom: insets.bottom } : { marginBottom: insets.bottom + space.xl }),
  };

  return (
    <Modal
      visible={visible && isUncovered}
      aria-label={title}
      animationType={motion.panel}
      onRequestClose={onClose}
      onDismiss={onDismiss}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.stage, !atBottom && styles.centering]}
      >
        <View
          testID={testID}
          style={[styles.surface, atBottom && styles.sheet, !scroll && styles.fill, clearance]}
        >
          <View style={styles.heading}>
            <Text role="heading" aria-level={2} variant="section" style={styles.title}>
              {title}
            </Text>
            <IconButton variant="plain" icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          {scroll ? (
            <ScrollArea>
              <View style={styles.content}>{children}</View>
            </ScrollArea>
          ) : (
            <View style={styles.fill}>{children}</View>
          )}
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </View>
        <TouchableWithoutFeedback accessible={false} focusable={false} onPress={onClose}>
          <View style={StyleSheet.absoluteFill} />
        </TouchableWithoutFeedback>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const themedStyles = ({ colors }) =>
  StyleSheet.create({
    stage: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'flex-end',
      backgroundColor: colors.scrim,
    },
    centering: { justifyContent: 'center', paddingHorizontal: space.page },
    surface: {
      ...cardSurface(colors),
      zIndex: 1,
      flexShrink: 1,
      width: '100%',
      maxWidth: columnWidth.dialog,
    },
    sheet: {
      maxWidth: columnWidth.page,
      borderBottomWidth: 0,
      borderRadius: 0,
      borderTopLeftRadius: radius.panel,
      borderTopRightRadius: radius.panel,
    },
    fill: { flex: 1 },
    heading: {
      flexDirection: 'row',
      alignItems: 'flex-start',
      padding: space.sm,
      paddingLeft: space.page,
      paddingBottom: 0,
    },
    title: { flex: 1, paddingVertical: 10 },
    content: { gap: space.lg, padding: space.page, paddingTop: space.xs },
    footer: { gap: space.sm, padding: space.page, paddingTop: space.sm },
  });
