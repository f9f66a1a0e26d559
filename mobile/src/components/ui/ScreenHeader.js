import { StyleSheet, View } from 'react-native';

import { useI18n } from '../../i18n';
import { height, space, useStyles } from '../../theme';
import CappedText from './CappedText';
import IconButton from './IconButton';
import Text from './Text';

/** Any larger, and a long word would break beside the buttons of a small phone. */
const LARGEST_TITLE = 30;

/** `caption` is a few words or an element of your own. `children` go under the title. */
export default function ScreenHeader({ caption, title, onBack, action, children }) {
  const { t } = useI18n();
  const styles = useStyles(themedStyles);

  return (
    <View style={styles.header}>
      <View style={styles.line}>
        {onBack && <IconButton icon="arrow-left" label={t('common.back')} onPress={onBack} />}
        <View style={styles.rest}>
          <View style={styles.titles}>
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
      flexBasis: '50%',
      justifyContent: 'center',
      gap: 2,
      minHeight: height.touch,
    },
    action: { justifyContent: 'center', minHeight: height.touch, maxWidth: '100%' },
  });
