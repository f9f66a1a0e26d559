/** A phone works every control from a keyboard by itself. */
export default function keyboardProps() {
  return null;
}
