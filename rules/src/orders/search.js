import { foldText } from '../text.js';

/** What a search looks in. A query matches when its `foldText` is a part of this. */
export const orderSearchText = ({ number, location, description, customerName, customerUnit }) =>
  foldText([number, location, description, customerName, customerUnit].filter(Boolean).join('\n'));
