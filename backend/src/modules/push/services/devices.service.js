import { DAY } from '@lanetend/rules';
import { Dependencies, Injectable } from '@nestjs/common';

import { found } from '../../../shared/access.js';
import { Database } from '../../../shared/db/database.js';
import { Notices } from '../../../shared/db/notices.js';
import { TimedJobs } from '../../../shared/time/timed-jobs.js';
import { AccessChanged, SignInEnded } from '../../accounts/services/accounts.listeners.js';
import { DevicesRepository } from '../repositories/devices.repository.js';
import { InboxService } from './inbox.service.js';

/** The topic of the notice that ends the streams of a device, a sign-in or a user, by its id. */
export const HANG_UP = 'hang up';

/** Decides who may listen, and for how long. */
@Injectable()
@Dependencies(
  Database,
  Notices,
  TimedJobs,
  AccessChanged,
  SignInEnded,
  DevicesRepository,
  InboxService,
)
export class DevicesService {
  constructor(database, notices, jobs, accessChanged, signInEnded, devices, inbox) {
    this.database = database;
    this.notices = notices;
    this.jobs = jobs;
    this.accessChanged = accessChanged;
    this.signInEnded = signInEnded;
    this.devices = devices;
    this.inbox = inbox;
  }

  onModuleInit() {
    this.accessChanged.listen(({ user }) => this.#hangUp([user.id]));
    this.signInEnded.listen(async ({ signInId }) =>
      this.#hangUp([signInId, ...(await this.devices.deactivateOfSignIn(signInId))]),
    );
    this.jobs.add({
      name: 'clear inactive devices',
      every: DAY,
      run: () => this.devices.removeInactive(),
    });
  }

  register(actor, { signInId, pushClientId }) {
    return this.database.transaction(async () => {
      await this.devices.lockClient(pushClientId);
      await this.#hangUp(await this.devices.deactivateOfClient(pushClientId));
      const device = await this.devices.add({ userId: actor.id, signInId, pushClientId });
      return { ...device, lastMessageId: await this.inbox.lastIdOf(actor) };
    });
  }

  unregister(actor, id) {
    return this.database.transaction(async () => {
      found(await this.devices.find(actor.id, id));
      await this.#hangUp(await this.devices.deactivate(id));
    });
  }

  async requireActive(userId, id) {
    const device = await this.devices.find(userId, id);
    found(device?.active);
  }

  async #hangUp(ids) {
    for (const id of ids) await this.notices.publish(HANG_UP, id);
  }
}
