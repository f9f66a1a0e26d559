import { Dependencies, Injectable } from '@nestjs/common';

import { found, requireDuty } from '../../../shared/access.js';
import { toPage } from '../../../shared/http/paging.js';
import { PasswordHasher } from '../../../shared/password-hasher.js';
import { AccountsService } from '../../accounts/services/accounts.service.js';

@Injectable()
@Dependencies(PasswordHasher, AccountsService)
export class AdminUsersService {
  constructor(hasher, accounts) {
    this.hasher = hasher;
    this.accounts = accounts;
  }

  async list(actor, { q, cursor, limit }) {
    requireDuty(actor, 'administer');
    const rows = await this.accounts.listAll({ q, afterAccount: cursor?.[0] }, limit && limit + 1);
    return toPage(rows, limit ?? rows.length, ({ account }) => [account]);
  }

  async read(actor, id) {
    requireDuty(actor, 'administer');
    return found(await this.accounts.find(id));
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
