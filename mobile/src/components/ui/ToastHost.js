import { useEffect, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { create } from 'zustand';

import { columnWidth, PALETTES, radius, space, useTheme } from '../../theme';
import Icon from './Icon';
import { drawToast } from './showToast';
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

const useHostIds = create(() => []);

const changeHostIds = (change) => useHostIds.setState(change, true);

/**
 * Where `showToast` draws. The app has one, and so has each overlay, which would hide it. The last to
 * open is in use, and a toast moves between them as they come and go.
 */
export default function ToastHost() {
  const insets = useSafeAreaInsets();
  const id = useId();
  const inUse = useHostIds((ids) => ids.at(-1) === id);

  useEffect(() => {
    changeHostIds((ids) => [...ids, id]);
    return () => changeHostIds((ids) => ids.filter((other) => other !== id));
  }, [id]);

  useEffect(() => {
    if (inUse) drawToast();
  }, [inUse]);

  if (!inUse) return null;
  return <Toast type="toned" config={LAYOUTS} topOffset={insets.top + space.md} />;
}

/** Uses inverted colours, which set it apart from the notices and buttons that it overlaps. */
function TonedToast({ text1: title, text2: body, onPress, props: { tone, leadsOn } }) {
  const { colors, scheme } = useTheme();
  const invertedTones = PALETTES[scheme === 'dark' ? 'light' : 'dark'].tones;
  return (
    <Tappable
      testID="toast"
      onPress={onPress}
      style={[styles.toast, { backgroundColor: colors.text, borderColor: colors.page }]}
    >
      <Icon name={TONE_ICONS[tone]} style={{ color: invertedTones[tone].text }} />
      <View style={styles.words}>
        <Text color="page" strong>
          {title}
        </Text>
        {body ? <Text color="page">{body}</Text> : null}
      </View>
      {leadsOn && <Icon name="chevron-right" color="page" />}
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
    borderWidth: 2,
    borderRadius: radius.card,
  },
  words: { flexShrink: 1, gap: 2 },
});
