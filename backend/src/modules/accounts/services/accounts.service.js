import { isActiveAdmin, Refusal } from '@lanetend/rules';
import { Dependencies, Injectable } from '@nestjs/common';

import { found } from '../../../shared/access.js';
import { Database } from '../../../shared/db/database.js';
import { InstallationRepository } from '../repositories/installation.repository.js';
import { UsersRepository } from '../repositories/users.repository.js';
import { AccessChanged } from './accounts.listeners.js';
import { PropertiesService } from './properties.service.js';
import { phoneKey, signInKey } from './sign-in-keys.js';
import { SignInsService } from './sign-ins.service.js';

const accessOf = ({ active, roles, propertyIds }) =>
  String([active, roles.toSorted(), propertyIds.toSorted()]);

/**
 * The accounts of the whole installation. Callers check who is asking, and hash passwords first,
 * so that many changes can share one transaction.
 */
@Injectable()
@Dependencies(
  Database,
  InstallationRepository,
  UsersRepository,
  PropertiesService,
  SignInsService,
  AccessChanged,
)
export class AccountsService {
  constructor(database, installation, users, properties, signIns, accessChanged) {
    this.database = database;
    this.installation = installation;
    this.users = users;
    this.properties = properties;
    this.signIns = signIns;
    this.accessChanged = accessChanged;
  }

  listAll({ q, afterAccount }, count) {
    return this.users.listAll({ q, after: afterAccount && signInKey(afterAccount) }, count);
  }

  find(id) {
    return this.users.find(id);
  }

  /** The user who signs in with this account name or phone number, if any. */
  async findBySignInName(typed) {
    const credentials = await this.users.findCredentials(signInKey(typed));
    return credentials && this.users.find(credentials.id);
  }

  /** `fields` is a `userInput` with `passwordHash` in place of `password`. */
  add(fields) {
    return this.database.transaction(async () => {
      await this.installation.lock();
      await this.properties.lock(fields);
      return this.users.add({ ...fields, ...(await this.#freeKeys(fields)) });
    });
  }

  /** Takes some of the fields of `add`. A password set here must be changed at the next sign-in. */
  change(id, patch) {
    return this.#revise(id, () => patch);
  }

  assign(id, propertyIds) {
    return this.#revise(id, (user) => ({
      propertyIds: [...new Set([...user.propertyIds, ...propertyIds])],
    }));
  }

  async setPreferences(user, { locale, theme }) {
    return locale || theme ? this.users.change(user.id, { locale, theme }) : user;
  }

  #revise(id, patchFor) {
    return this.database.transaction(async () => {
      await this.installation.lock();
      const before = found(await this.users.find(id));
      const patch = patchFor(before);
      await this.properties.lock({
        propertyIds: before.propertyIds.concat(patch.propertyIds ?? []),
      });

      const user = await this.users.revise(id, {
        ...patch,
        ...(await this.#freeKeys({ ...before, ...patch })),
        ...(patch.passwordHash && { mustChangePassword: true }),
      });
      const stepsDown = isActiveAdmin(before) && !isActiveAdmin(user);
      if (stepsDown && !(await this.users.findAdminBesides(id))) throw new Refusal('last_admin');

      if (patch.passwordHash || !user.active) await this.signIns.endAllOf(id);
      if (accessOf(user) !== accessOf(before)) await this.accessChanged.announce({ user, before });
      return user;
    });
  }

  /** The keys by which this user will sign in, provided that nobody else has them. */
  async #freeKeys({ id, account, phone }) {
    const keys = { account: signInKey(account), phone: phone ? phoneKey(phone) : null };
    if (phone && !keys.phone) throw Refusal.ofField('phone', 'bad_phone');

    for (const [name, key] of Object.entries(keys)) {
      const holder = key && (await this.users.findCredentials(key));
      if (holder && holder.id !== id) throw Refusal.ofField(name, 'taken', 'duplicate');
    }
    return { accountKey: keys.account, phoneKey: keys.phone };
  }
}
