import { randomInt } from 'node:crypto';

/** Nothing that reads as something else on paper, or needs the shift key. */
const CHARACTERS = 'abcdefghjkmnpqrstuvwxyz23456789';
const LENGTH = 12;

export const oneTimePassword = () =>
  Array.from({ length: LENGTH }, () => CHARACTERS[randomInt(CHARACTERS.length)]).join('');
