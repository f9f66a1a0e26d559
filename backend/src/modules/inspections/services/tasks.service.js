import {
  finishTime,
  LIMITS,
  missingItemIds,
  Refusal,
  resultTime,
  taskStatus,
} from '@lanetend/rules';
import { Dependencies, Injectable } from '@nestjs/common';

import { found, narrowScope, scopeOf } from '../../../shared/access.js';
import { Database } from '../../../shared/db/database.js';
import { WriteReceipts } from '../../../shared/receipts/write-receipts.js';
import { Clock } from '../../../shared/time/clock.js';
import { PropertiesService } from '../../accounts/services/properties.service.js';
import { PhotosService } from '../../photos/services/photos.service.js';
import { ResultsRepository } from '../repositories/results.repository.js';
import { TasksRepository } from '../repositories/tasks.repository.js';
import { TaskScheduleService } from './task-schedule.service.js';

/** What an assignee does with their tasks. The checks stand in the order that the API promises. */
@Injectable()
@Dependencies(
  Database,
  Clock,
  WriteReceipts,
  PropertiesService,
  PhotosService,
  TasksRepository,
  ResultsRepository,
  TaskScheduleService,
)
export class TasksService {
  constructor(database, clock, receipts, properties, photos, tasks, results, schedule) {
    this.database = database;
    this.clock = clock;
    this.receipts = receipts;
    this.properties = properties;
    this.photos = photos;
    this.tasks = tasks;
    this.results = results;
    this.schedule = schedule;
  }

  async list(actor, { propertyId }) {
    const scope = narrowScope(actor, propertyId);
    await this.schedule.catchUp(scope);
    const tasks = await this.tasks.current(scope, {
      assigneeId: actor.id,
      today: this.clock.today(),
      // Neglected routes pile up tasks without end. Older ones appear as later ones are finished.
      count: LIMITS.listedTasks,
    });
    return { items: tasks.map((task) => this.#toReply(task)) };
  }

  record(actor, input) {
    return this.#write(actor, input.taskId, async (task) => {
      const item = task.items.find(({ id }) => id === input.itemId);
      if (!item) throw Refusal.ofField('itemId', 'not_on_route');
      if (await this.receipts.isRepeat(actor, 'inspection result', input)) return;

      const { propertyId, dueDate, routeName } = task;
      await this.photos.name([input.photoId], {
        authorId: actor.id,
        propertyId,
        ownerType: 'inspectionResult',
        ownerId: input.id,
        // Whoever takes a task over may correct a result and keep its photo.
        lentIds: task.results
          .filter(({ itemId }) => itemId === item.id)
          .map(({ photoId }) => photoId),
      });
      if (task.assigneeId !== actor.id) throw new Refusal('forbidden');
      if (task.finishedAt) throw new Refusal('wrong_status');

      await this.results.put({
        ...input,
        propertyId,
        dueDate,
        routeName,
        itemName: item.name,
        abnormalType: input.outcome === 'abnormal' ? input.abnormalType : null,
        actorId: actor.id,
        actorName: actor.name,
        at: resultTime(input.at, this.#spanOf(task)),
      });
    });
  }

  finish(actor, id, { at }) {
    return this.#write(actor, id, async (task) => {
      if (task.assigneeId !== actor.id) throw new Refusal('forbidden');
      if (task.finishedAt) return;
      const itemIds = missingItemIds(task);
      if (itemIds.length > 0) throw new Refusal('incomplete', { extra: { itemIds } });

      const finishedAt = finishTime(at, this.#spanOf(task), task.results);
      const finishedLate = finishedAt > this.clock.endOf(task.dueDate);
      await this.tasks.finish(id, { finishedAt, finishedLate });
    });
  }

  /** Runs `change` on a task whose property is locked, and returns the task as it then is. */
  #write(actor, id, change) {
    return this.database.transaction(async () => {
      const scope = scopeOf(found(await this.tasks.find(actor, id)).propertyId);
      await this.properties.lock(scope);
      // Read again, to see what the lock's last holder wrote.
      await change(await this.tasks.find(scope, id));
      return this.#toReply(await this.tasks.find(scope, id));
    });
  }

  #spanOf(task) {
    return { start: this.clock.startOf(task.dueDate), now: this.clock.instant() };
  }

  #toReply(task) {
    return { ...task, status: taskStatus(task, this.clock.today()) };
  }
}
