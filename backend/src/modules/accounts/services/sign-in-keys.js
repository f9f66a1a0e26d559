import { foldText } from '@lanetend/rules';
import { parsePhoneNumberFromString } from 'libphonenumber-js';

/** Numbers copied from a phone's contacts come wrapped in direction marks. */
const INVISIBLE = /\p{Cf}/gu;

/** One spelling for a phone number however it was typed; null if it is not one. */
export function phoneKey(typed) {
  const bare = foldText(typed.replace(INVISIBLE, ''));
  const phone = parsePhoneNumberFromString(bare, { defaultCountry: 'CN', extract: false });
  return phone?.isPossible() ? phone.getURI() : null;
}

/** Account names and phone numbers share one space of keys, so a key names one person. */
export const signInKey = (typed) => phoneKey(typed) ?? foldText(typed);
