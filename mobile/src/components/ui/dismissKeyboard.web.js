/** A browser's dialog takes the focus by itself, and gives it back when it closes. */
export default function dismissKeyboard() {}
