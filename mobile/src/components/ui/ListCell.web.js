import Column from './Column';

/** index.html sets `reading-flow` on the parent of elements with this attribute. */
const DATA_SET = { listCell: true };

/** FlashList recycles cells without reordering the DOM, so `index` sets the Tab and reading order. */
export default function ListCell({ index, style, ...props }) {
  return (
    <Column padded dataSet={DATA_SET} style={[style, { readingOrder: String(index) }]} {...props} />
  );
}
