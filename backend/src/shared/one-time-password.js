import { randomInt } from 'node:crypto';

/** Omits capitals and characters that can be misread, such as `x`: Inter draws `4x2` as `4×2`. */
const CHARACTERS = 'abcdefghjkmnpqrstuvwyz23456789';
const LENGTH = 12;

export const oneTimePassword = () =>
  Array.from({ length: LENGTH }, () => CHARACTERS[randomInt(CHARACTERS.length)]).join('');
