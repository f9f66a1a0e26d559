import { LOCALES } from '@lanetend/rules';
import { Injectable } from '@nestjs/common';
import { and, arrayContains, eq, gt, ne, or, sql } from 'drizzle-orm';

import { firstRow, GIVEN_SCOPE, Repository } from '../../../shared/db/repository.js';
import { arrayParam, containsText } from '../../../shared/db/sql.js';
import { users } from '../schemas/accounts.schema.js';

const { id, account, name, phone, roles, trades, propertyIds, theme, active } = users;
const { mustChangePassword, passwordHash } = users;
const locale = sql`coalesce(${users.locale}, ${LOCALES[0]})`;

const COLLEAGUE = { id, name, phone, roles, trades, propertyIds };
const USER = { ...COLLEAGUE, account, locale, theme, active, mustChangePassword };

const NEXT_REVISION = sql`(select coalesce(max(revision), 0) + 1 from ${users})`;

const worksIn = (scope) => and(active, sql`${propertyIds} && ${arrayParam(scope.propertyIds)}`);

function matching(q) {
  const folded = sql`lower(normalize(${name} || ' ' || ${account}, nfkc))`;
  const digits = /^[\d\s+-]+$/.test(q) && q.replace(/\D/g, '');
  return or(containsText(folded, q), digits ? containsText(users.phoneKey, digits) : undefined);
}

@Injectable()
export class UsersRepository extends Repository {
  #roster = this.#users({ id, name, roles, locale })
    .where(worksIn(GIVEN_SCOPE))
    .prepare('users_roster');

  find(userId) {
    return firstRow(this.#users().where(eq(id, userId)));
  }

  /** `{ id, passwordHash, active }` of whoever signs in with this key. */
  findCredentials(key) {
    const matches = or(eq(users.accountKey, key), eq(users.phoneKey, key));
    return firstRow(this.#users({ id, passwordHash, active }).where(matches));
  }

  /** Locks the account, provided that it is active and these credentials still hold. */
  lockByCredentials(credentials) {
    return firstRow(
      this.#users({ id, locale: users.locale })
        .where(and(eq(id, credentials.id), eq(passwordHash, credentials.passwordHash), active))
        .for('no key update'),
    );
  }

  findAdminBesides(userId) {
    const matches = and(active, arrayContains(roles, ['admin']), ne(id, userId));
    return firstRow(this.#users({ id }).where(matches).limit(1));
  }

  /** The first `count`, or all, of those that match `q` and follow the account key `after`. */
  listAll({ q, after }, count) {
    const conditions = [q && matching(q), after && gt(users.accountKey, after)];
    return this.#users()
      .where(and(...conditions.filter(Boolean)))
      .orderBy(users.accountKey)
      .limit(count);
  }

  listColleagues(scope) {
    return this.#users(COLLEAGUE).where(worksIn(scope)).orderBy(name, id);
  }

  roster(scope) {
    return this.#roster.execute({ propertyIds: scope.propertyIds });
  }

  add(values) {
    return firstRow(
      this.insert(users)
        .values({ ...values, revision: NEXT_REVISION })
        .returning(USER),
    );
  }

  /** A change that colleagues' phones must learn of. The caller holds the installation's lock. */
  revise(userId, values) {
    return this.change(userId, { ...values, revision: NEXT_REVISION });
  }

  change(userId, values) {
    return firstRow(this.update(users).set(values).where(eq(id, userId)).returning(USER));
  }

  #users(columns = USER) {
    return this.unscoped.select(columns).from(users);
  }
}
