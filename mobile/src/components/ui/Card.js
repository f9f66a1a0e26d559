import { StyleSheet, View } from 'react-native';

import { radius, space, useStyles, useTheme } from '../../theme';
import Tappable from './Tappable';
import Text from './Text';

/**
 * With `onPress` the body is one control. Buttons then go in `actions`, which lies outside it,
 * where a screen reader can reach them. `tone` colours the edge.
 */
export default function Card({ caption, tone, actions, children, style, testID, ...body }) {
  const styles = useStyles(themedStyles);
  const { tones } = useTheme();
  const Body = body.onPress ? Tappable : View;

  return (
    <View testID={testID} style={[styles.card, tone && { borderColor: tones[tone].solid }, style]}>
      <Body style={styles.body} {...body}>
        {caption ? (
          <Text role="heading" aria-level={2} variant="overline" color="caption">
            {caption}
          </Text>
        ) : null}
        {children}
      </Body>
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </View>
  );
}

export const cardSurface = (colors) => ({
  backgroundColor: colors.card,
  borderWidth: 1,
  borderColor: colors.border,
  borderRadius: radius.card,
});

const themedStyles = ({ colors }) =>
  StyleSheet.create({
    card: cardSurface(colors),
    body: {
      flexGrow: 1,
      justifyContent: 'flex-start',
      gap: space.sm,
      padding: space.lg,
      borderRadius: radius.card,
    },
    actions: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.lg },
  });
