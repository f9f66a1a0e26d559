import { randomUUID } from 'node:crypto';

import { SECOND } from '@lanetend/rules';
import { sql } from 'drizzle-orm';

import {
  installation,
  properties,
  signIns,
  users,
} from '../../modules/accounts/schemas/accounts.schema.js';
import { messages } from '../../modules/push/schemas/push.schema.js';

const LEAST_ORDERS_SKIPPED = 10_000;
const BUSIEST_PACE = 10 * SECOND;
/** Nobody reads revisions and positions, so they can go much further than order numbers. */
const STEPS_PER_ORDER = 100_000;

/**
 * Phones and people remember what happened after the backup, so nothing given out since may be given
 * out again. The leap grows with the backup's `age`, so a second restore of it lands beyond the first.
 */
export async function beginNewHistory(orm, age) {
  const orders = LEAST_ORDERS_SKIPPED + Math.ceil(Math.max(age, 0) / BUSIEST_PACE);
  const steps = orders * STEPS_PER_ORDER;

  await orm.update(installation).set({ epoch: randomUUID() });
  await orm.delete(signIns);
  await orm.update(users).set({ revision: sql`${users.revision} + ${steps}` });
  await orm.update(properties).set({
    revision: sql`${properties.revision} + ${steps}`,
    lastOrderNumber: sql`${properties.lastOrderNumber} + ${orders}`,
  });

  const positions = sql`pg_get_serial_sequence('messages', 'position')`;
  await orm.execute(sql`select setval(${positions}, nextval(${positions}) + ${steps})`);
  // The old database's transaction numbers mean nothing in this one.
  await orm.update(messages).set({ writtenIn: sql`default`, writtenAfter: sql`default` });
}
