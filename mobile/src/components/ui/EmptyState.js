import { StyleSheet, View } from 'react-native';

import { columnWidth, radius, space, useTheme } from '../../theme';
import Heading from './Heading';
import Icon from './Icon';
import Text from './Text';

/** Says why there is nothing here and, in `message` or `action`, what to do next. */
export default function EmptyState({
  icon = 'tray',
  tone = 'neutral',
  title,
  message,
  action,
  testID,
}) {
  const { tones } = useTheme();
  return (
    <View testID={testID} style={styles.state}>
      <View style={[styles.disc, { backgroundColor: tones[tone].tint }]}>
        <Icon name={icon} size={28} color={tone} />
      </View>
      <Heading centered>{title}</Heading>
      {message ? (
        <Text color="textQuiet" centered>
          {message}
        </Text>
      ) : null}
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    alignSelf: 'center',
    gap: space.sm,
    width: '100%',
    maxWidth: columnWidth.narrow,
    paddingHorizontal: space.md,
    paddingVertical: space.huge,
  },
  disc: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: 64,
    height: 64,
    marginBottom: space.sm,
    borderRadius: radius.round,
  },
  action: { alignSelf: 'center', gap: space.sm, maxWidth: '100%', marginTop: space.sm },
});
