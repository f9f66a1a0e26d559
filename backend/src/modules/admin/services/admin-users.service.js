import { Dependencies, Injectable } from '@nestjs/common';

import { requireDuty } from '../../../shared/access.js';
import { PasswordHasher } from '../../../shared/password-hasher.js';
import { AccountsService } from '../../accounts/services/accounts.service.js';

@Injectable()
@Dependencies(PasswordHasher, AccountsService)
export class AdminUsersService {
  constructor(hasher, accounts) {
    this.hasher = hasher;
    this.accounts = accounts;
  }

  async list(actor) {
    requireDuty(actor, 'administer');
    return { items: await this.accounts.listAll() };
  }

  async add(actor, input) {
    requireDuty(actor, 'administer');
    return this.accounts.add(await this.#withHash(input));
  }

  async change(actor, id, patch) {
    requireDuty(actor, 'administer');
    return this.accounts.change(id, await this.#withHash(patch));
  }

  async #withHash({ password, ...fields }) {
    return password ? { ...fields, passwordHash: await this.hasher.hash(password) } : fields;
  }
}
