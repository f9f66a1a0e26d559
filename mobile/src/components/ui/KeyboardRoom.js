import { KeyboardAvoidingView } from 'react-native';

/**
 * Gives way to the keyboard: Android draws edge to edge, and like iOS does not resize for it.
 * `spare` is the room that the content leaves for the home bar, which the keyboard may cover.
 */
export default function KeyboardRoom({ spare, ...props }) {
  return <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-spare} {...props} />;
}
