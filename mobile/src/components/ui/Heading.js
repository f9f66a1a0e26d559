import { hasLargeText } from '../hasLargeText';
import Text from './Text';

/** A level-2 heading. With large text it is one type step smaller, so that it wraps less. */
export default function Heading(props) {
  const variant = hasLargeText() ? 'lead' : 'section';
  return <Text role="heading" aria-level={2} variant={variant} {...props} />;
}
