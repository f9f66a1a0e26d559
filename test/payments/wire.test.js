import { generateKeyPairSync } from 'node:crypto';

import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { BankFailure } from '#backend/modules/payments/bank/bank-failure.js';
import { signerFor } from '#backend/modules/payments/bank/signing.js';
import { readXml, writeXml } from '#backend/modules/payments/bank/xml.js';

import { fromXml, sealOf, toXml } from '../../dev/bank/wire.js';

fc.configureGlobal({ seed: 7, numRuns: 300 });

const AWKWARD = [
  ']]>',
  ']',
  '<![CDATA[',
  '</xml>',
  '&amp;',
  '&',
  '=',
  ' ',
  '\n',
  '007',
  '1e3',
  '物业',
];
const text = fc
  .array(fc.oneof(fc.constantFrom(...AWKWARD), fc.string({ unit: 'grapheme', maxLength: 4 })))
  .map((parts) => parts.join(''));
const name = fc.stringMatching(/^[A-Za-z]{1,3}_[a-z\d_]{0,6}$/);
const message = fc.dictionary(name, text, { minKeys: 1, noNullPrototype: true });

const read = (xml) => readXml(Buffer.from(xml));
const rsaPair = () => generateKeyPairSync('rsa', { modulusLength: 1024 });
const [ours, theirs] = [rsaPair(), rsaPair()];

test('the published MD5 example gets its published signature', () => {
  const fields = {
    nonce_str: 'ibuaiVcKdpRxkhJA',
    mch_id: '10000100',
    device_info: '1000',
    body: 'test',
    appid: 'wxd930ea5d5a258f4f',
  };
  expect(signerFor({ key: '192006250b4c09247ec02edce69f6a2d' }).sign(fields)).toBe(
    '9A0A8659F005D6984697E2CA0A9CF3B7',
  );
});

test.each([{}, { attach: '' }, { sign: 'STALE' }])(
  'Chinese text and an ampersand are signed raw, and %j changes nothing',
  (extra) => {
    const fields = {
      service: 'unified.trade.native',
      version: '2.0',
      charset: 'UTF-8',
      sign_type: 'MD5',
      mch_id: 'FAKEMCH',
      nonce_str: 'abc123',
      out_trade_no: 'WO0001P1',
      body: '物业维修费 A&B',
      total_fee: '12850',
      mch_create_ip: '192.0.2.1',
      notify_url: 'https://example.com/notify',
      ...extra,
    };
    expect(signerFor({ key: 'fake-key-for-tests-only' }).sign(fields)).toBe(
      '0D4242C617B4113164A0EEFABCA75553',
    );
  },
);

describe.each([
  ['MD5', { key: 'k' }, { key: 'k' }],
  [
    'RSA',
    { privateKey: ours.privateKey, publicKey: theirs.publicKey },
    { privateKey: theirs.privateKey, publicKey: ours.publicKey },
  ],
])('%s', (_type, merchantKeys, bankKeys) => {
  const [signer, seal] = [signerFor(merchantKeys), sealOf(bankKeys)];

  test('each side believes whatever the other signs and sends', () => {
    fc.assert(
      fc.property(message, (fields) => {
        const request = writeXml({ ...fields, sign: signer.sign(fields) });
        expect(seal.isGenuine(fromXml(request))).toBe(true);
        expect(signer.verify(read(toXml({ ...fields, sign: seal.stamp(fields) })))).toBe(true);
      }),
    );
  });

  test('a changed or added field breaks the signature, even if it is only a 0', () => {
    fc.assert(
      fc.property(message, name, fc.boolean(), (fields, newName, isAdded) => {
        const changed = isAdded ? newName : Object.keys(fields)[0];
        const altered = { ...fields, [changed]: `${fields[changed] ?? ''}0` };
        expect(signer.verify({ ...altered, sign: seal.stamp(fields) })).toBe(false);
      }),
    );
  });

  test.each([undefined, '', '0', '物'.repeat(32)])('%j is no signature', (sign) => {
    expect(signer.verify({ status: '0', sign })).toBe(false);
  });
});

test('a message cannot choose its own algorithm', () => {
  const signer = signerFor({ privateKey: ours.privateKey, publicKey: theirs.publicKey });
  const fields = { status: '0', sign_type: 'MD5' };
  const sign = sealOf({ key: 'undefined' }).stamp(fields);
  expect(signer.verify({ ...fields, sign })).toBe(false);
});

test('every value comes back from XML as the very text that went in', () => {
  fc.assert(
    fc.property(message, (fields) => {
      expect(read(writeXml(fields))).toEqual(fields);
    }),
  );
});

test('plain text, references, a declaration and a byte-order mark are read', () => {
  const xml = `\uFEFF<?xml version="1.0" encoding="UTF-8"?>\r\n<xml>\r\n  <a>007</a><!-- note -->
    <b> A&amp;B &#29289;&#x4E1A; &amp;lt;</b><c/><d>true</d></xml>\r\n`;
  expect(read(xml)).toEqual({ a: '007', b: ' A&B 物业 &lt;', c: '', d: 'true' });
});

test.each([
  '',
  'success',
  '{"status":"0"}',
  '<html><body>Bad gateway</body></html>',
  '<xml><a>1</a>',
  '<xml><a>1</b></xml>',
  '<xml><a><b>1</b></a></xml>',
  '<xml><a>1</a><a>2</a></xml>',
  '<xml><a>1</a></xml><xml><a>2</a></xml>',
  '<xml><__proto__>1</__proto__></xml>',
  '<!DOCTYPE xml [<!ENTITY e "0">]><xml><a>&e;</a></xml>',
])('%j is refused', (xml) => {
  expect(() => read(xml)).toThrow(BankFailure);
});
