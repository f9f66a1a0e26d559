import { LIMITS } from '@lanetend/rules';
import { Injectable } from '@nestjs/common';
import bcrypt from 'bcrypt';

/** Slow on purpose, so never call it inside a transaction. */
@Injectable()
export class PasswordHasher {
  cost = 10;

  hash(password) {
    return bcrypt.hash(password, this.cost);
  }

  /** Takes as long with no `hash` as with one, so that timing does not reveal an account. */
  async matches(password, hash) {
    // bcrypt ignores whatever lies beyond its limit.
    if (hash && Buffer.byteLength(password) <= LIMITS.passwordBytes) {
      return bcrypt.compare(password, hash);
    }
    await this.hash(password);
    return false;
  }
}
