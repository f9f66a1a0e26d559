// The bank's side of the wire. It shares no code with the server's client, so that a mistake in
// one is not repeated in the other.
import { createHash, createSign, createVerify } from 'node:crypto';

const ELEMENT = /<(\w+)>((?:<!\[CDATA\[.*?\]\]>)*)<\/\1>/gs;
const SECTION = /<!\[CDATA\[(.*?)\]\]>/gs;

export function toXml(fields) {
  const lines = Object.entries(fields)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => {
      const text = value.split(']]>').join(']]]]><![CDATA[>');
      return `<${name}><![CDATA[${text}]]></${name}>`;
    });
  return ['<xml>', ...lines, '</xml>'].join('\n');
}

/** Takes only what a merchant should write: one CDATA element for each field. */
export function fromXml(text) {
  const elements = /^<xml>(.*)<\/xml>$/s.exec(text)?.[1].matchAll(ELEMENT) ?? [];
  return Object.fromEntries(
    Array.from(elements, ([, name, sections]) => [name, sections.replace(SECTION, '$1')]),
  );
}

function canonical({ sign: _sign, ...fields }) {
  const filled = Object.entries(fields).filter(([, value]) => value);
  filled.sort(([a], [b]) => Buffer.compare(Buffer.from(a), Buffer.from(b)));
  return filled.map((pair) => pair.join('=')).join('&');
}

/** `keys` is `{ key }` for MD5, or the bank's `privateKey` and the merchant's `publicKey`. */
export function sealOf({ key, privateKey, publicKey }) {
  if (key) {
    const stamp = (fields) =>
      createHash('md5').update(canonical(fields)).update(`&key=${key}`).digest('hex').toUpperCase();
    return { type: 'MD5', stamp, isGenuine: (fields) => fields.sign === stamp(fields) };
  }
  return {
    type: 'RSA_1_256',
    stamp: (fields) =>
      createSign('RSA-SHA256').update(canonical(fields)).sign(privateKey, 'base64'),
    isGenuine: (fields) =>
      createVerify('RSA-SHA256').update(canonical(fields)).verify(publicKey, fields.sign, 'base64'),
  };
}
