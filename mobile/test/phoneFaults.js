import { StyleSheet } from 'react-native';

const BROWSER_STYLE =
  /^(animation|grid|transition|overflow[XYW]|textOverflow|whiteSpace|wordBreak)/;
const BROWSER_VALUE = /^(fixed|sticky|grid|block|inline.*|calc\(.*|-?[\d.]+(px|r?em|d?v[hw]))$/;

/** What a browser would draw and a phone cannot, in a tree from `screen.toJSON()`. */
export function phoneFaultsIn(node, parentType) {
  if (Array.isArray(node)) return node.flatMap((child) => phoneFaultsIn(child, parentType));
  if (node === null) return [];
  if (typeof node === 'string') return parentType === 'Text' ? [] : [`"${node}" outside a Text`];

  const { type, props, children } = node;
  const styles = Object.entries(StyleSheet.flatten(props.style) ?? {})
    .filter(([name, value]) => BROWSER_STYLE.test(name) || BROWSER_VALUE.test(value))
    .map(([name, value]) => `the style ${name}: ${value}`);
  return [
    ...(/^[a-z]/.test(type) ? [`the element <${type}>`] : []),
    ...styles,
    ...phoneFaultsIn(children, type),
  ];
}
