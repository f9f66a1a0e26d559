import { Dependencies, Injectable } from '@nestjs/common';
import pLimit from 'p-limit';

import { oneTimePassword } from '../../../shared/one-time-password.js';
import { PasswordHasher } from '../../../shared/password-hasher.js';
import { writePasswords } from '../sheets/sheet-jobs.js';

/** Of Node's four background threads, one stays free for sign-ins and photos. */
const HASHES_AT_ONCE = 3;
const REPORT_EVERY = 1000;

@Injectable()
@Dependencies(PasswordHasher)
export class PasswordIssuer {
  constructor(hasher) {
    this.hasher = hasher;
  }

  /** One-time `passwords` for these accounts, a `workbook` of them, and `hashes` by account key. */
  async issue(users, { locale, onProgress, signal }) {
    const hashes = new Map();
    const passwords = users.map(({ account, name, phone }) => ({
      account,
      name,
      phone,
      password: oneTimePassword(),
    }));

    const hash = async ({ accountKey }, index) => {
      signal.throwIfAborted();
      hashes.set(accountKey, await this.hasher.hashRandom(passwords[index].password));
      if (hashes.size % REPORT_EVERY > 0) return;
      await onProgress({ stage: 'passwords', done: hashes.size, total: users.length });
    };
    const [workbook] = await Promise.all([
      users.length > 0 ? writePasswords({ passwords, locale }, signal) : null,
      pLimit(HASHES_AT_ONCE).map(users, hash),
    ]);
    return { passwords, workbook, hashes };
  }
}
