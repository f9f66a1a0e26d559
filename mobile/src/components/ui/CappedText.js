import { sizeUpTo } from '../../theme';
import Text from './Text';

/** Text in a tight place. It follows the user's text size only up to `largest` points. */
export default function CappedText({ variant, largest, style, ...text }) {
  return (
    <Text
      variant={variant}
      allowFontScaling={false}
      style={[sizeUpTo(variant, largest), style]}
      {...text}
    />
  );
}
