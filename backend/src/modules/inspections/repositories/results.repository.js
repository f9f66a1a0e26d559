import { Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';

import { firstRow, Repository } from '../../../shared/db/repository.js';
import { inspectionResults as results, isStanding } from '../schemas/inspections.schema.js';

const standsFor = ({ taskId, itemId }) =>
  and(eq(results.taskId, taskId), eq(results.itemId, itemId), isStanding(results));

@Injectable()
export class ResultsRepository extends Repository {
  /** Finds replaced results too. */
  find(scope, id) {
    return firstRow(this.select(scope, results).where(eq(results.id, id)));
  }

  /** The result that now stands for the same task and item. */
  findStanding(scope, result) {
    return firstRow(this.select(scope, results).where(standsFor(result)));
  }

  /** Stores a result in the place of its item's earlier one, whose order it inherits. */
  async put(result) {
    const earlier = await firstRow(
      this.update(results).set({ replaced: true }).where(standsFor(result)).returning(),
    );
    await this.insert(results).values({ ...result, linkedOrderId: earlier?.linkedOrderId });
  }

  async linkOrder(result, linkedOrderId) {
    await this.update(results).set({ linkedOrderId }).where(standsFor(result));
  }
}
