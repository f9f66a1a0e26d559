import { foldText, isActiveAdmin } from '@lanetend/rules';

import { isSame, Plan } from './plan.js';
import { PropertyFinder } from './property-finder.js';

const BLANK = { phone: null, phoneKey: null, roles: [], trades: [], active: true };

/** An account is known by its name. A sheet never reactivates one or replaces a chosen password. */
export class StaffPlan extends Plan {
  /** `{ user, before }` for each account whose roles or properties change. */
  accessChanges = [];
  /** The stored accounts among `passwordsFor`. */
  renewed = [];
  #holders = new Map();

  constructor({ records, users, properties, actor, renewPasswords }) {
    super();
    for (const user of users) this.#holders.set(user.accountKey, user).set(user.phoneKey, user);
    const finder = new PropertyFinder(properties, this);

    for (const { properties: value, ...record } of records) {
      const propertyIds = value
        ? finder.idsIn({ row: record.row, column: 'properties', value })
        : [];
      if (record.account) this.#take({ ...record, propertyIds }, renewPasswords);
    }
    this.#keepAnAdminAmong(actor ? users.filter(({ id }) => id === actor.id) : users);
  }

  #take({ row, account, accountKey, ...fields }, renewPasswords) {
    const holder = this.#holders.get(accountKey);
    // Staff numbers such as 2024001 and 02024001 read as one phone number, but may be two people.
    const before = holder && foldText(holder.account) === foldText(account) ? holder : null;
    this.#reserve(accountKey, before, { row, column: 'account', value: account });
    if (fields.phoneKey)
      this.#reserve(fields.phoneKey, before, { row, column: 'phone', value: fields.phone });

    const user = this.put(before, fields, { ...BLANK, account, accountKey });
    const renews = renewPasswords && before?.active && before.mustChangePassword;
    if (renews) this.renewed.push(user);
    if (renews || !before) this.passwordsFor.push(user);
    if (
      before &&
      !(isSame(user.roles, before.roles) && isSame(user.propertyIds, before.propertyIds))
    ) {
      this.accessChanges.push({ row, user, before });
    }
  }

  /** Account names and phone numbers are unique across both. */
  #reserve(key, owner, cell) {
    const holder = this.#holders.get(key);
    if (this.claim(key, cell) && holder && holder !== owner) {
      this.refuse(cell, 'held_by', { account: holder.account });
    }
  }

  /** Whoever imports in the app must stay one, or they would lose the page with the passwords. */
  #keepAnAdminAmong(users) {
    const changes = new Map(this.accessChanges.map((change) => [change.user.id, change]));
    if (users.some((user) => isActiveAdmin(changes.get(user.id)?.user ?? user))) return;
    for (const { id } of users.filter(isActiveAdmin)) {
      this.refuse({ row: changes.get(id).row, column: 'roles' }, 'keep_admin');
    }
  }
}
