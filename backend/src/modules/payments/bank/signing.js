import { createHash, sign, timingSafeEqual, verify } from 'node:crypto';

const signedText = (fields) =>
  Object.keys(fields)
    .filter((name) => name !== 'sign' && fields[name] !== '')
    .sort()
    .map((name) => `${name}=${fields[name]}`)
    .join('&');

function md5Signer({ key }) {
  const signatureOf = (fields) =>
    createHash('md5')
      .update(`${signedText(fields)}&key=${key}`)
      .digest('hex')
      .toUpperCase();

  return {
    type: 'MD5',
    sign: signatureOf,
    verify: (fields) =>
      /^[\da-f]{32}$/i.test(fields.sign) &&
      timingSafeEqual(Buffer.from(fields.sign, 'hex'), Buffer.from(signatureOf(fields), 'hex')),
  };
}

function rsaSigner({ privateKey, publicKey }) {
  const bytesOf = (fields) => Buffer.from(signedText(fields));

  return {
    type: 'RSA_1_256',
    sign: (fields) => sign('sha256', bytesOf(fields), privateKey).toString('base64'),
    verify: (fields) =>
      verify('sha256', bytesOf(fields), publicKey, Buffer.from(fields.sign ?? '', 'base64')),
  };
}

/** The settings choose the algorithm. The `sign_type` that a message names is never believed. */
export const signerFor = (bank) => (bank.key ? md5Signer(bank) : rsaSigner(bank));
