import { XMLBuilder, XMLParser, XMLValidator } from 'fast-xml-parser';
import * as z from 'zod';

import { BankFailure } from './bank-failure.js';

const CDATA = '#cdata';
const BETWEEN_ELEMENTS = '#text';

const builder = new XMLBuilder({ cdataPropName: CDATA });

// A value that was trimmed or made a number would no longer match its signature.
const parser = new XMLParser({
  parseTagValue: false,
  trimValues: false,
  ignorePiTags: true,
  // Also turns on numeric references, such as `&#29289;`.
  htmlEntities: true,
});

/** A nested element is parsed as an object and a repeated one as a list, so neither fits. */
const flatMessage = z.strictObject({
  xml: z.record(z.string(), z.string()),
  [BETWEEN_ELEMENTS]: z.string().optional(),
});

export function writeXml(fields) {
  const elements = Object.entries(fields).map(([name, value]) => [name, { [CDATA]: value }]);
  return builder.build({ xml: Object.fromEntries(elements) });
}

function parse(text) {
  if (/<!DOCTYPE/i.test(text) || XMLValidator.validate(text) !== true) return null;
  try {
    return parser.parse(text);
  } catch {
    return null;
  }
}

/** The fields of a message, each as the very text that was sent. */
export function readXml(bytes) {
  const { data } = flatMessage.safeParse(parse(new TextDecoder().decode(bytes)));
  if (!data) throw new BankFailure('The message is not the gateway’s XML.');
  const { [BETWEEN_ELEMENTS]: _spacing, ...fields } = data.xml;
  return fields;
}
