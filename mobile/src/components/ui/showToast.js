import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { getI18n } from '../../i18n';

const READING_TIME = { least: 2500, perCharacter: 70, most: 9000 };

/** A passing message, which stays as long as it takes to read. A tap ends it and calls `onPress`. */
export function showToast({ tone = 'success', title, body, onPress }) {
  const words = [title, body].filter(Boolean).join(' ');
  Toast.show({
    type: 'toned',
    text1: title,
    text2: body,
    props: { tone, leadsOn: Boolean(onPress) },
    visibilityTime: Math.min(
      READING_TIME.least + words.length * READING_TIME.perCharacter,
      READING_TIME.most,
    ),
    onPress() {
      Toast.hide();
      onPress?.();
    },
  });
  AccessibilityInfo.announceForAccessibility(words);
}

/** Shows anything thrown, where there is no form to show it in. */
export function showFailure(failure) {
  const { message, fields } = getI18n().describeFailure(failure);
  showToast({ tone: 'danger', title: message, body: Object.values(fields).join(' ') });
}
