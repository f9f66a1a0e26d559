import { LIMITS } from '@lanetend/rules';
import { Injectable } from '@nestjs/common';
import bcrypt from 'bcrypt';

const LOWEST_COST = 4;

/** Slow on purpose, so never call it inside a transaction. */
@Injectable()
export class PasswordHasher {
  cost = 10;

  hash(password) {
    return bcrypt.hash(password, this.cost);
  }

  /** Only for a `oneTimePassword()`, which is too random to be guessed at any speed. */
  hashRandom(password) {
    return bcrypt.hash(password, bcrypt.genSaltSync(LOWEST_COST));
  }

  /** A miss takes as long with no `hash` or a quick one, so that timing does not reveal an account. */
  async matches(password, hash) {
    // bcrypt ignores whatever lies beyond its limit.
    if (hash && Buffer.byteLength(password) <= LIMITS.passwordBytes) {
      const right = await bcrypt.compare(password, hash);
      if (right || bcrypt.getRounds(hash) >= this.cost) return right;
    }
    await this.hash(password);
    return false;
  }
}
