import { MESSAGE_KINDS, ORDER_ACTIONS, takesInput } from '@lanetend/rules';
import { describe, expect, test } from 'vitest';

import { actionWords } from '../../mobile/src/i18n/strings/orderActions.js';

const actions = Object.keys(ORDER_ACTIONS);

describe.each(['zh', 'en'])('in %s', (locale) => {
  const lacking = (part) => actions.filter((action) => !actionWords(locale, part)[action]);

  test.each(['name', 'did'])('every order action has its "%s"', (part) => {
    expect(lacking(part)).toEqual([]);
  });

  test('every order action that takes input has the words of its form', () => {
    expect(lacking('form').filter(takesInput)).toEqual([]);
  });
});

test('every order action that tells somebody has a message title', () => {
  const telling = actions.filter((action) => ORDER_ACTIONS[action].tell);
  expect(MESSAGE_KINDS).toEqual(expect.arrayContaining(telling));
});
