import { randomBytes } from 'node:crypto';

import { LIMITS, PERIODS } from '@lanetend/rules';

import { BankFailure, BankRefusal } from './bank-failure.js';
import { signerFor } from './signing.js';
import { readXml, writeXml } from './xml.js';

/** 32 letters and digits, which is as long as a nonce or a trade number may be. */
export const randomToken = () => randomBytes(16).toString('hex');

async function readBounded(stream) {
  const chunks = [];
  let size = 0;
  for await (const chunk of stream ?? []) {
    size += chunk.length;
    if (size > LIMITS.bankMessageBytes) throw new Error('The reply is too large.');
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/** Carries signed messages to and from the gateway. Whatever goes wrong is a `BankFailure`. */
export class BankLine {
  #bank;
  #signer;
  #calls = new Set();
  #isHungUp = false;

  constructor(bank) {
    this.#bank = bank;
    this.#signer = signerFor(bank);
  }

  async call(service, fields) {
    const request = {
      service,
      version: '2.0',
      charset: 'UTF-8',
      sign_type: this.#signer.type,
      mch_id: this.#bank.merchantId,
      nonce_str: randomToken(),
      ...fields,
    };
    return this.open(await this.#post(writeXml({ ...request, sign: this.#signer.sign(request) })));
  }

  /** The fields of a reply or notification that is the bank's own, for us, and a success. */
  open(bytes) {
    const fields = readXml(bytes);
    if (fields.status !== '0') {
      throw new BankFailure(`The call failed: ${this.#quote(fields.status, fields.message)}`);
    }
    if (!this.#signer.verify(fields)) throw new BankFailure('The signature is missing or wrong.');
    if (fields.result_code !== '0') {
      throw new BankRefusal(`The bank refused: ${this.#quote(fields.err_code, fields.err_msg)}`);
    }
    if (fields.mch_id !== this.#bank.merchantId) {
      throw new BankFailure('The message is for another merchant.');
    }
    return fields;
  }

  /** Ends every call, so that a silent bank cannot hold up a server that is stopping. */
  hangUp() {
    this.#isHungUp = true;
    for (const call of this.#calls) call.abort();
  }

  async #post(body) {
    if (this.#isHungUp) throw new BankFailure('The server is stopping.');
    const call = new AbortController();
    const timer = setTimeout(() => call.abort(new Error('It took too long.')), PERIODS.bankCall);
    this.#calls.add(call);
    try {
      const response = await fetch(this.#bank.url, {
        method: 'POST',
        headers: { 'Content-Type': 'text/xml; charset=utf-8' },
        body,
        redirect: 'error',
        signal: call.signal,
      });
      return await readBounded(response.body);
    } catch (cause) {
      throw new BankFailure('The bank did not answer.', { cause });
    } finally {
      clearTimeout(timer);
      this.#calls.delete(call);
    }
  }

  /** For the log. A gateway that dislikes a signature may echo the signed text, key and all. */
  #quote(...words) {
    const text = words.join(' ');
    return (this.#bank.key ? text.replaceAll(this.#bank.key, '[key]') : text).slice(0, 200);
  }
}
