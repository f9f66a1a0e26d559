import { expect, test } from 'vitest';

import { oneTimePassword } from '#backend/shared/one-time-password.js';

test('one-time passwords contain no character that can be misread', () => {
  const passwords = Array.from({ length: 200 }, oneTimePassword);
  expect(passwords.join('')).not.toMatch(/[01ilox]/);
});
