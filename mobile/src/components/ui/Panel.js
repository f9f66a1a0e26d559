import { StyleSheet, TouchableWithoutFeedback, View } from 'react-native';

import { useI18n } from '../../i18n';
import { columnWidth, radius, space, useStyles } from '../../theme';
import useDesk from '../useDesk';
import { cardSurface } from './Card';
import Heading from './Heading';
import IconButton from './IconButton';
import KeyboardRoom from './KeyboardRoom';
import Overlay from './Overlay';
import ScrollArea from './ScrollArea';
import useSafePadding from './useSafePadding';

/**
 * A modal surface. `placement` is `bottom` or `center`; a desktop-sized window always centres it.
 * Back, Escape and a tap outside call `onClose`. With `scroll` off it is tall and has no padding,
 * for a list.
 */
export default function Panel({
  visible,
  title,
  onClose,
  placement = 'bottom',
  scroll = true,
  footer,
  children,
  testID,
}) {
  const { t } = useI18n();
  const styles = useStyles(themedStyles);
  const { paddingBottom, ...otherSides } = useSafePadding();
  const atDesk = useDesk();
  const atBottom = placement === 'bottom' && !atDesk;
  const clearance = atBottom ? { paddingBottom } : { marginBottom: paddingBottom + space.xl };

  return (
    <Overlay visible={visible} label={title} onClose={onClose}>
      <KeyboardRoom
        spare={paddingBottom}
        style={[styles.stage, otherSides, !atBottom && styles.centering]}
      >
        <View
          testID={testID}
          style={[styles.surface, atBottom && styles.sheet, !scroll && styles.tall, clearance]}
        >
          <View style={styles.heading}>
            <Heading style={styles.title}>{title}</Heading>
            <IconButton variant="plain" icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          {scroll ? (
            <ScrollArea>
              <View style={styles.content}>{children}</View>
            </ScrollArea>
          ) : (
            <View style={styles.fill}>{children}</View>
          )}
          {footer ? (
            <View style={[styles.footer, atBottom && styles.sheetFooter]}>{footer}</View>
          ) : null}
        </View>
        <TouchableWithoutFeedback accessible={false} focusable={false} onPress={onClose}>
          <View style={StyleSheet.absoluteFill} />
        </TouchableWithoutFeedback>
      </KeyboardRoom>
    </Overlay>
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
    centering: { justifyContent: 'center', paddingLeft: space.page, paddingRight: space.page },
    surface: {
      ...cardSurface(colors),
      zIndex: 1,
      flexShrink: 1,
      width: '100%',
      maxWidth: columnWidth.dialog,
      marginTop: space.xl,
    },
    sheet: {
      maxWidth: columnWidth.page,
      borderBottomWidth: 0,
      borderRadius: 0,
      borderTopLeftRadius: radius.panel,
      borderTopRightRadius: radius.panel,
    },
    tall: { flex: 1, maxWidth: columnWidth.page },
    fill: { flex: 1 },
    heading: {
      flexDirection: 'row',
      alignItems: 'center',
      padding: space.sm,
      paddingLeft: space.page,
      paddingBottom: 0,
    },
    title: { flex: 1, paddingVertical: 10 },
    content: { gap: space.lg, padding: space.page, paddingTop: space.xs },
    footer: { gap: space.sm, padding: space.page, paddingTop: space.sm },
    sheetFooter: {
      paddingTop: space.md,
      paddingBottom: space.md,
      borderTopWidth: 1,
      borderColor: colors.rule,
    },
  });
