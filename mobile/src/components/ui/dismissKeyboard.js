import { Keyboard } from 'react-native';

/** A view makes room only for a keyboard that opens after it does, so one left open would hide it. */
export default function dismissKeyboard() {
  Keyboard.dismiss();
}
