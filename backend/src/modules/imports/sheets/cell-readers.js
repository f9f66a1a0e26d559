import {
  equipmentInput,
  foldText,
  LOCALES,
  propertyInput,
  STAFF_ALIASES,
  STAFF_WORDS,
  userInput,
} from '@lanetend/rules';

import { phoneKey, signInKey } from '../../accounts/services/sign-in-keys.js';
import { CellProblem, identifierOf, oneLine, splitList } from './cells.js';
import { listed } from './headings.js';

/** Holds a cell to the rule of the form's field with this name. */
function checked(schema, name, text) {
  const { data, error } = schema.shape[name].safeParse(oneLine(text));
  if (!error) return { [name]: data };
  const [{ message, maximum }] = error.issues;
  throw new CellProblem(message, { maximum });
}

function required(value) {
  if (value.length === 0) throw new CellProblem('empty_or_merged');
  return value;
}

/** Reads a list of roles or trades, in either language. */
function vocabularyReader(scope) {
  const meanings = new Map(
    LOCALES.flatMap((locale) => Object.entries(STAFF_WORDS[locale][scope]))
      .flatMap(([value, word]) => [
        [value, value],
        [word, value],
      ])
      .concat(Object.entries(STAFF_ALIASES[scope]))
      .map(([word, value]) => [foldText(word), value]),
  );
  const meaningOf = (word) => meanings.get(foldText(word));

  return (text, locale) => {
    const words = splitList(text, meaningOf);
    const word = words.find((each) => !meaningOf(each));
    if (!word) return [...new Set(words.map(meaningOf))];
    const known = listed(Object.values(STAFF_WORDS[locale][scope]), locale);
    throw new CellProblem('unknown_word', { word, known });
  };
}

const [rolesIn, tradesIn] = ['role', 'trade'].map(vocabularyReader);

/** For each column, `(text, locale)` → the fields that it gives its record, or a `CellProblem`. */
export const CELL_READERS = {
  properties: {
    code: (text) => checked(propertyInput, 'code', identifierOf(text)),
    name: (text) => checked(propertyInput, 'name', text),
  },
  staff: {
    account(text) {
      const { account } = checked(userInput, 'account', identifierOf(text));
      return { account, accountKey: signInKey(account) };
    },
    name: (text) => checked(userInput, 'name', text),
    phone(text) {
      const { phone } = checked(userInput, 'phone', identifierOf(text));
      const key = phone && phoneKey(phone);
      if (phone && !key) throw new CellProblem('bad_phone');
      return { phone, phoneKey: key };
    },
    roles: (text, locale) => ({ roles: required(rolesIn(text, locale)) }),
    trades: (text, locale) => ({ trades: tradesIn(text, locale) }),
    properties: (text) => ({ properties: required(text) }),
  },
  equipment: {
    property: (text) => ({ property: oneLine(required(text)) }),
    name: (text) => checked(equipmentInput, 'name', text),
    model: (text) => checked(equipmentInput, 'model', text),
    location: (text) => checked(equipmentInput, 'location', text),
  },
};
