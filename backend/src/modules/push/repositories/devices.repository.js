import { Injectable } from '@nestjs/common';
import { and, eq, not, sql } from 'drizzle-orm';

import { firstRow, Repository } from '../../../shared/db/repository.js';
import { devices } from '../schemas/push.schema.js';

const { id, userId, pushClientId, signInId, active } = devices;
const DEVICE = { id, userId, pushClientId, active };

@Injectable()
export class DevicesRepository extends Repository {
  find(ownerId, deviceId) {
    return firstRow(
      this.unscoped
        .select(DEVICE)
        .from(devices)
        .where(and(eq(id, deviceId), eq(userId, ownerId))),
    );
  }

  /** An installation may have no row yet, so its registrations take turns by an advisory lock. */
  async lockClient(clientId) {
    await this.unscoped.execute(sql`select pg_advisory_xact_lock(hashtext(${clientId}))`);
  }

  add(values) {
    return firstRow(this.insert(devices).values(values).returning(DEVICE));
  }

  deactivate(deviceId) {
    return this.#deactivateWhere(eq(id, deviceId));
  }

  deactivateOfClient(clientId) {
    return this.#deactivateWhere(eq(pushClientId, clientId));
  }

  deactivateOfSignIn(endedId) {
    return this.#deactivateWhere(eq(signInId, endedId));
  }

  async removeInactive() {
    await this.delete(devices).where(not(active));
  }

  async #deactivateWhere(condition) {
    const rows = await this.update(devices)
      .set({ active: false })
      .where(and(active, condition))
      .returning({ id });
    return rows.map((row) => row.id);
  }
}
