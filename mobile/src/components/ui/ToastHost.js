import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { columnWidth, radius, space, useTheme } from '../../theme';
import Icon from './Icon';
import Tappable from './Tappable';
import Text from './Text';
import { TONE_ICONS } from './toneIcons';

const LAYOUTS = {
  toned: (toast) => (
    <View aria-live="polite" style={styles.region}>
      {toast.isVisible && <TonedToast {...toast} />}
    </View>
  ),
};

/** Where `showToast` draws. The app has one, after everything else. */
export default function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast type="toned" config={LAYOUTS} topOffset={insets.top + space.md} />;
}

function TonedToast({ text1: title, text2: body, onPress, props: { tone, leadsOn } }) {
  const { tint, solid } = useTheme().tones[tone];
  return (
    <Tappable
      testID="toast"
      onPress={onPress}
      style={[styles.toast, { backgroundColor: tint, borderColor: solid }]}
    >
      <Icon name={TONE_ICONS[tone]} color={tone} />
      <View style={styles.words}>
        <Text strong>{title}</Text>
        {body ? <Text>{body}</Text> : null}
      </View>
      {leadsOn && <Icon name="chevron-right" color={tone} />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  region: { maxWidth: '92%' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    maxWidth: columnWidth.dialog,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  words: { flexShrink: 1, gap: 2 },
});
