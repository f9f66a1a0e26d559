import { space, textScale } from '../../theme';
import Text from './Text';

const SIZE = 12;

/** A word or a count in a tight place. It follows the user's text size up to `largest` points. */
export default function SmallLabel({ largest, style, ...text }) {
  const fontSize = Math.min(SIZE * textScale(), largest);
  return (
    <Text
      strong
      centered
      allowFontScaling={false}
      style={[{ fontSize, lineHeight: fontSize + space.xs }, style]}
      {...text}
    />
  );
}
