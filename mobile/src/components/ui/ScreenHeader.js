import { StyleSheet, View } from 'react-native';

import { useI18n } from '../../i18n';
import { height, space, useStyles } from '../../theme';
import CappedText from './CappedText';
import IconButton from './IconButton';
import Text from './Text';

/** Any larger, and a long word would break beside the buttons of a small phone. */
const LARGEST_TITLE = 30;

/**
 * `caption` is a string or an element. `action` is a button at the right edge. `status` is a pill in
 * the same position, which moves below the title before the title wraps. `children` go under both.
 */
export default function ScreenHeader({ caption, title, onBack, action, status, children }) {
  const { t } = useI18n();
  const styles = useStyles(themedStyles);

  return (
    <View style={styles.header}>
      <View style={styles.line}>
        {onBack && <IconButton icon="arrow-left" label={t('common.back')} onPress={onBack} />}
        <View style={styles.rest}>
          <View style={[styles.titles, action && styles.titlesBesideAction]}>
            {typeof caption === 'string' ? (
              <Text variant="overline" color="accentText">
                {caption}
              </Text>
            ) : (
              caption
            )}
            <CappedText role="heading" aria-level={1} variant="title" largest={LARGEST_TITLE}>
              {title}
            </CappedText>
          </View>
          {action ? <View style={styles.action}>{action}</View> : null}
          {status ? <View style={styles.status}>{status}</View> : null}
        </View>
      </View>
      {children}
    </View>
  );
}

const themedStyles = ({ colors }) =>
  StyleSheet.create({
    header: {
      gap: space.md,
      paddingHorizontal: space.page,
      paddingVertical: 14,
      borderBottomWidth: 1,
      borderColor: colors.rule,
    },
    line: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
    rest: {
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'flex-start',
      columnGap: space.md,
      rowGap: space.xs,
    },
    titles: {
      flexGrow: 1,
      maxWidth: '100%',
      justifyContent: 'center',
      gap: 2,
      minHeight: height.touch,
    },
    titlesBesideAction: { flexBasis: '50%' },
    status: { alignSelf: 'center', maxWidth: '100%' },
    action: { justifyContent: 'center', minHeight: height.touch, maxWidth: '100%' },
  });
