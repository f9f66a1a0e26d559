import { Dependencies, Injectable } from '@nestjs/common';

import { OperatorError } from '../../../shared/config/operator-error.js';
import { oneTimePassword } from '../../../shared/one-time-password.js';
import { Operations } from '../../../shared/operations.js';
import { PasswordHasher } from '../../../shared/password-hasher.js';
import { AccountsService } from './accounts.service.js';

/** The operator's way back in, for when no administrator can sign in. */
@Injectable()
@Dependencies(Operations, PasswordHasher, AccountsService)
export class PasswordResetService {
  constructor(operations, hasher, accounts) {
    this.operations = operations;
    this.hasher = hasher;
    this.accounts = accounts;
  }

  onModuleInit() {
    this.operations.add('reset password', ({ account }) => this.#reset(account));
  }

  async #reset(typed) {
    const user = await this.accounts.findBySignInName(typed);
    if (!user) throw new OperatorError(`No account has the name or phone number "${typed}".`);
    if (!user.active) {
      throw new OperatorError(`${user.account} is deactivated. An administrator can activate it.`);
    }
    const password = oneTimePassword();
    await this.accounts.change(user.id, { passwordHash: await this.hasher.hash(password) });
    return { account: user.account, name: user.name, password };
  }
}
