import Column from './Column';

/** The container that FlashList positions around each row. */
export default function ListCell(props) {
  return <Column padded {...props} />;
}
