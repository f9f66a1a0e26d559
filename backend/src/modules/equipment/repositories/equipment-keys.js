import { cutText, foldText } from '@lanetend/rules';

const DIGITS_COMPARED = 6;
/** Well under the size of an index entry. */
const SORT_KEY_LENGTH = 300;

/** Numbers are padded, so that lift 2 comes before lift 10. */
export const sortKeyOf = (name) =>
  cutText(
    foldText(name).replace(/\d+/g, (digits) => digits.padStart(DIGITS_COMPARED, '0')),
    SORT_KEY_LENGTH,
  );

/** The table's columns for a record, with those by which lists sort and search. */
export const toEquipmentRow = ({ propertyId, name, model = null, location = null }) => ({
  propertyId,
  name,
  model,
  location,
  sortKey: sortKeyOf(name),
  searchText: foldText([name, model, location].filter(Boolean).join('\n')),
});
