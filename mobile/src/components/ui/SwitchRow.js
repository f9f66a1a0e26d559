import { StyleSheet, View } from 'react-native';

import { radius, useStyles } from '../../theme';
import TappableRow from './TappableRow';

/** The whole row is the switch, so the track is a drawing and not a second control inside it. */
export default function SwitchRow({ value, onChange, ...row }) {
  const styles = useStyles(themedStyles);
  return (
    <TappableRow
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={[styles.knob, value && styles.knobOn]} />
        </View>
      }
      {...row}
    />
  );
}

const themedStyles = ({ colors }) =>
  StyleSheet.create({
    track: {
      width: 50,
      padding: 3,
      backgroundColor: colors.lifted,
      borderWidth: 2,
      borderColor: colors.outline,
      borderRadius: radius.round,
    },
    trackOn: { backgroundColor: colors.buttonFill, borderColor: colors.buttonFill },
    knob: { width: 20, height: 20, backgroundColor: colors.outline, borderRadius: radius.round },
    knobOn: { alignSelf: 'flex-end', backgroundColor: colors.buttonLabel },
  });
