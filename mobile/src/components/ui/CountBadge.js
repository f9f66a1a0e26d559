import { StyleSheet, View } from 'react-native';

import { radius, useStyles } from '../../theme';
import Text from './Text';

const MOST_SHOWN = 99;

/** How many things wait. It draws nothing for none. */
export default function CountBadge({ count, style, testID }) {
  const styles = useStyles(themedStyles);
  if (!count) return null;
  return (
    <View testID={testID} style={[styles.badge, style]}>
      <Text variant="note" color="buttonLabel" strong centered>
        {count > MOST_SHOWN ? `${MOST_SHOWN}+` : count}
      </Text>
    </View>
  );
}

const themedStyles = ({ colors }) =>
  StyleSheet.create({
    badge: {
      minWidth: 18,
      paddingHorizontal: 5,
      paddingVertical: 1,
      backgroundColor: colors.buttonFill,
      borderRadius: radius.round,
    },
  });
