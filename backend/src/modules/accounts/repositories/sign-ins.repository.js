import { Injectable } from '@nestjs/common';
import { and, eq, gt, isNull, lte, ne, sql } from 'drizzle-orm';

import { firstRow, Repository } from '../../../shared/db/repository.js';
import { signIns, users } from '../schemas/accounts.schema.js';

const isLive = isNull(signIns.endedAt);

@Injectable()
export class SignInsRepository extends Repository {
  #findLive = this.unscoped
    .select({
      userId: signIns.userId,
      lastSeenAt: signIns.lastSeenAt,
      // PostgreSQL gives a row a new `xmin` whenever it is written.
      userVersion: sql`${users}.xmin::text`,
    })
    .from(signIns)
    .innerJoin(users, and(eq(users.id, signIns.userId), users.active))
    .where(
      and(
        eq(signIns.id, sql.placeholder('id')),
        gt(signIns.lastSeenAt, sql.placeholder('idleLimit')),
        isLive,
      ),
    )
    .prepare('sign_ins_find_live');

  findLive(id, idleLimit) {
    return firstRow(this.#findLive.execute({ id, idleLimit }));
  }

  add(values) {
    return firstRow(this.insert(signIns).values(values).returning());
  }

  async touch(id, lastSeenAt) {
    await this.update(signIns).set({ lastSeenAt }).where(eq(signIns.id, id));
  }

  end(id, endedAt) {
    return this.#endWhere(eq(signIns.id, id), endedAt);
  }

  endAllOf(userId, keptId, endedAt) {
    return this.#endWhere(
      and(eq(signIns.userId, userId), keptId && ne(signIns.id, keptId)),
      endedAt,
    );
  }

  endIdle(idleLimit, endedAt) {
    return this.#endWhere(lte(signIns.lastSeenAt, idleLimit), endedAt);
  }

  async removeEndedBy(limit) {
    await this.delete(signIns).where(lte(signIns.endedAt, limit));
  }

  #endWhere(condition, endedAt) {
    return this.update(signIns)
      .set({ endedAt })
      .where(and(isLive, condition))
      .returning({ signInId: signIns.id, userId: signIns.userId });
  }
}
