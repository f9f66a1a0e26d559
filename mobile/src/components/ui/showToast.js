import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { getI18n } from '../../i18n';

const READING_TIME = { least: 2500, perCharacter: 70, most: 9000 };

let current = null;

/** Draws the toast that is up, if any, for the rest of its time. */
export function drawToast() {
  const visibilityTime = current?.endsAt - performance.now();
  if (visibilityTime > 0) Toast.show({ ...current.toast, visibilityTime });
}

/** A passing message, which stays as long as it takes to read. A tap ends it and calls `onPress`. */
export function showToast({ tone = 'success', title, body, onPress }) {
  const words = [title, body].filter(Boolean).join(' ');
  const toast = {
    type: 'toned',
    text1: title,
    text2: body,
    props: { tone, leadsOn: Boolean(onPress) },
    onHide() {
      current = null;
    },
    onPress() {
      Toast.hide();
      onPress?.();
    },
  };
  const { least, perCharacter, most } = READING_TIME;
  const readingTime = Math.min(least + words.length * perCharacter, most);
  current = { toast, endsAt: performance.now() + readingTime };
  drawToast();
  AccessibilityInfo.announceForAccessibility(words);
}

export function hideToast() {
  current = null;
  Toast.hide();
}

/** Shows anything thrown, where there is no form to show it in. */
export function showFailure(failure) {
  const { message, fields } = getI18n().describeFailure(failure);
  showToast({ tone: 'danger', title: message, body: Object.values(fields).join(' ') });
}
