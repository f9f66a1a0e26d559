import { createPrivateKey, createPublicKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import express from 'express';
import * as z from 'zod';

import { OperatorError } from './operator-error.js';

/** A setting whose value is what `read` makes of its text, and which is bad if `read` throws. */
const readBy = (read, message) =>
  z.string().transform((text, context) => {
    try {
      return read(text);
    } catch {
      context.addIssue(message);
      return z.NEVER;
    }
  });

const readTimeZone = (timeZone) =>
  new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;

/** Express takes a number of hops or a list of addresses, and throws on a bad list. */
const readProxies = (text) =>
  /^\d+$/.test(text) ? Number(text) : express().set('trust proxy', text).get('trust proxy');

/** Banks hand out keys as PEM, or as the bare Base64 of a DER `type`. */
const keyFile = (createKey, type) =>
  readBy((file) => {
    const key = readFileSync(file, 'utf8').trim();
    const isPem = key.includes('-----BEGIN');
    return createKey(isPem ? key : { key, type, format: 'der', encoding: 'base64' });
  }, 'must name a readable file that holds that key, as PEM or Base64');

const webAddress = z
  .url({ protocol: /^https?$/, error: 'must be an address that starts with http:// or https://' })
  .optional();

const environment = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('must be a number from 0 to 65535').int().min(0).max(65535).default(3000),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must look like postgres://user:password@host/database')
    .optional(),
  LANETEND_DATA_DIR: z.string().default('lanetend-data'),
  LANETEND_TIME_ZONE: readBy(readTimeZone, 'must be a time zone such as Asia/Shanghai').default(
    'Asia/Shanghai',
  ),
  LANETEND_PUBLIC_URL: webAddress,
  LANETEND_TRUST_PROXY: readBy(
    readProxies,
    'must list addresses or subnets, such as loopback,10.0.0.0/8, or be a number of proxies',
  ).default(false),
  LANETEND_BANK_URL: webAddress,
  LANETEND_BANK_MERCHANT_ID: z.string().optional(),
  LANETEND_BANK_KEY: z.string().optional(),
  LANETEND_BANK_PRIVATE_KEY_FILE: keyFile(createPrivateKey, 'pkcs8').optional(),
  LANETEND_BANK_PUBLIC_KEY_FILE: keyFile(createPublicKey, 'spki').optional(),
});

function bankSettings(values) {
  const bank = {
    url: values.LANETEND_BANK_URL,
    merchantId: values.LANETEND_BANK_MERCHANT_ID,
    key: values.LANETEND_BANK_KEY,
    privateKey: values.LANETEND_BANK_PRIVATE_KEY_FILE,
    publicKey: values.LANETEND_BANK_PUBLIC_KEY_FILE,
  };
  if (!Object.values(bank).some(Boolean)) return null;

  const keyPair = [bank.privateKey, bank.publicKey];
  const signsOneWay = bank.key ? !keyPair.some(Boolean) : keyPair.every(Boolean);
  if (bank.url && bank.merchantId && signsOneWay) return bank;
  throw new OperatorError(
    'The bank needs LANETEND_BANK_URL, LANETEND_BANK_MERCHANT_ID, and either LANETEND_BANK_KEY ' +
      'or both LANETEND_BANK_PRIVATE_KEY_FILE and LANETEND_BANK_PUBLIC_KEY_FILE.',
  );
}

export class Settings {
  constructor(values) {
    this.host = values.HOST;
    this.port = values.PORT;
    this.databaseUrl = values.DATABASE_URL;
    this.dataDir = path.resolve(values.LANETEND_DATA_DIR);
    this.timeZone = values.LANETEND_TIME_ZONE;
    this.publicUrl = values.LANETEND_PUBLIC_URL?.replace(/\/+$/, '');
    this.trustProxy = values.LANETEND_TRUST_PROXY;
    this.bank = bankSettings(values);
  }
}

/** Checks the environment. A blank setting counts as unset. */
export function readSettings(env) {
  const given = Object.keys(environment.shape).map((name) => [
    name,
    env[name]?.trim() || undefined,
  ]);
  const { data, error } = environment.safeParse(Object.fromEntries(given));
  if (error) throw new OperatorError(`${error.issues[0].path[0]} ${error.issues[0].message}.`);
  return new Settings(data);
}
