import { Refusal } from '@lanetend/rules';
import { Dependencies, Injectable } from '@nestjs/common';

import { Database } from '../../../shared/db/database.js';
import { PasswordHasher } from '../../../shared/password-hasher.js';
import { UsersRepository } from '../repositories/users.repository.js';
import { GuessLimitService } from './guess-limit.service.js';
import { signInKey } from './sign-in-keys.js';
import { SignInsService } from './sign-ins.service.js';

/**
 * What takes a password. It is checked before the transaction, so the transaction makes sure that
 * nobody has changed it or deactivated the account meanwhile.
 */
@Injectable()
@Dependencies(Database, PasswordHasher, UsersRepository, GuessLimitService, SignInsService)
export class CredentialsService {
  constructor(database, hasher, users, guessLimit, signIns) {
    this.database = database;
    this.hasher = hasher;
    this.users = users;
    this.guessLimit = guessLimit;
    this.signIns = signIns;
  }

  async signIn({ account, password }, { address, locale }) {
    const credentials = await this.#prove(account, password, address);

    return this.database.transaction(async () => {
      const user = credentials && (await this.users.lockByCredentials(credentials));
      if (!user) throw new Refusal('bad_credentials');
      return this.signIns.begin(
        await this.users.change(user.id, { locale: user.locale ?? locale }),
      );
    });
  }

  async changePassword(actor, { currentPassword, newPassword }, { address, signInId }) {
    const credentials = await this.#prove(actor.account, currentPassword, address);
    const passwordHash = await this.hasher.hash(newPassword);

    return this.database.transaction(async () => {
      const user = credentials && (await this.users.lockByCredentials(credentials));
      if (!user) throw Refusal.ofField('currentPassword', 'password_wrong');
      await this.signIns.endAllOf(user.id, { except: signInId });
      return this.users.change(user.id, { passwordHash, mustChangePassword: false });
    });
  }

  /** An active account's credentials if the password is right; otherwise null. */
  async #prove(account, password, address) {
    const key = signInKey(account);
    const credentials = await this.users.findCredentials(key);
    // Guesses count against one password, so a reset lets a locked-out user in at once.
    const subject = credentials ? `password ${credentials.passwordHash}` : `name ${key}`;
    const right = await this.guessLimit.judge(subject, address, () =>
      this.hasher.matches(password, credentials?.active ? credentials.passwordHash : null),
    );
    return right ? credentials : null;
  }
}
