import { Injectable } from '@nestjs/common';
import { and, desc, eq, gt, isNotNull, isNull, lt, lte, ne, or, sql } from 'drizzle-orm';

import { firstRow, Repository } from '../../../shared/db/repository.js';
import { payments } from '../schemas/payments.schema.js';

const isTrade = (tradeNo) => eq(payments.tradeNo, tradeNo);
const isPending = eq(payments.status, 'pending');
const isWatched = isNotNull(payments.nextCheckAt);

@Injectable()
export class PaymentsRepository extends Repository {
  /** The latest attempt under a phone's id. */
  find(scope, id) {
    return firstRow(
      this.select(scope, payments)
        .where(eq(payments.id, id))
        .orderBy(desc(payments.attempt))
        .limit(1),
    );
  }

  findTrade(tradeNo) {
    return firstRow(this.unscoped.select().from(payments).where(isTrade(tradeNo)));
  }

  /** At most one, since a new code withdraws the one before it. */
  live(scope, orderId, now) {
    const canBePaid = and(isPending, isNotNull(payments.qrContent), gt(payments.expiresAt, now));
    return this.select(scope, payments).where(and(eq(payments.orderId, orderId), canBePaid));
  }

  /** The order's latest other trades that may still be open at the bank. */
  openBeside({ orderId, tradeNo }, count) {
    const mayBeOpen = and(isWatched, eq(payments.isClosed, false), ne(payments.status, 'paid'));
    return this.unscoped
      .select()
      .from(payments)
      .where(and(eq(payments.orderId, orderId), ne(payments.tradeNo, tradeNo), mayBeOpen))
      .orderBy(desc(payments.createdAt))
      .limit(count);
  }

  dueForCheck(now, count) {
    return this.unscoped
      .select()
      .from(payments)
      .where(lte(payments.nextCheckAt, now))
      .orderBy(payments.nextCheckAt)
      .limit(count);
  }

  add(payment) {
    return firstRow(this.insert(payments).values(payment).returning());
  }

  change(tradeNo, changes) {
    return this.#changeWhere(isTrade(tradeNo), changes);
  }

  changeIfPending(tradeNo, changes) {
    return this.#changeWhere(and(isTrade(tradeNo), isPending), changes);
  }

  /** Expires the order's pending payment, if it has one, and makes its closing due. */
  withdraw(orderId, now) {
    const withdrawn = { status: 'expired', closeAt: now, checkedAt: null, nextCheckAt: now };
    return this.#changeWhere(and(eq(payments.orderId, orderId), isPending), withdrawn);
  }

  /**
   * Gives one caller, of any process, the turn to ask the bank. Nobody gets it after a check later
   * than `restedSince`, unless the time to close has come in between.
   */
  takeTurn(tradeNo, { now, restedSince, nextCheckAt }) {
    const { checkedAt, closeAt } = payments;
    const isFree = or(
      isNull(checkedAt),
      lte(checkedAt, restedSince),
      and(lt(checkedAt, closeAt), lte(closeAt, now)),
    );
    return this.#changeWhere(and(isTrade(tradeNo), isFree), {
      checkedAt: now,
      nextCheckAt: sql`case when ${isWatched} then ${nextCheckAt}::timestamptz end`,
    });
  }

  #changeWhere(condition, changes) {
    return firstRow(this.update(payments).set(changes).where(condition).returning());
  }
}
