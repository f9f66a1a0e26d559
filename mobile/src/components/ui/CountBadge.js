import { StyleSheet, View } from 'react-native';

import { radius, useStyles } from '../../theme';
import CappedText from './CappedText';

const MOST_SHOWN = 99;
/** Any larger, and a badge would hide the icon that it sits on. */
const LARGEST_ON_ICON = 14;

/** How many things wait. It draws nothing for none. */
export default function CountBadge({ count, inRow = false, style, testID }) {
  const styles = useStyles(themedStyles);
  if (!count) return null;
  return (
    <View testID={testID} style={[styles.badge, style]}>
      <CappedText
        variant="note"
        strong
        centered
        color="buttonLabel"
        largest={inRow ? Infinity : LARGEST_ON_ICON}
      >
        {count > MOST_SHOWN ? `${MOST_SHOWN}+` : count}
      </CappedText>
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
