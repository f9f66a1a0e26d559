import { DAY, HOUR, MINUTE, PERIODS } from '@lanetend/rules';
import { Dependencies, Injectable } from '@nestjs/common';

import { Database } from '../../../shared/db/database.js';
import { Clock } from '../../../shared/time/clock.js';
import { TimedJobs } from '../../../shared/time/timed-jobs.js';
import { SignInsRepository } from '../repositories/sign-ins.repository.js';
import { UsersRepository } from '../repositories/users.repository.js';
import { SignInEnded } from './accounts.listeners.js';
import { TokensService } from './tokens.service.js';

/** Contact is noted no more often than this, so that reading seldom writes. */
const CONTACT_PRECISION = 5 * MINUTE;

@Injectable()
@Dependencies(
  Database,
  Clock,
  TimedJobs,
  SignInsRepository,
  UsersRepository,
  TokensService,
  SignInEnded,
)
export class SignInsService {
  /** A user can have thousands of properties, so the row is read again only once it has changed. */
  #knownUsers = new Map();

  constructor(database, clock, jobs, signIns, users, tokens, signInEnded) {
    this.database = database;
    this.clock = clock;
    this.jobs = jobs;
    this.signIns = signIns;
    this.users = users;
    this.tokens = tokens;
    this.signInEnded = signInEnded;
  }

  onModuleInit() {
    this.jobs.add({
      name: 'end idle sign-ins',
      every: HOUR,
      run: () => this.#endBy((now) => this.signIns.endIdle(this.#idleLimit(), now)),
    });
    this.jobs.add({
      name: 'clear ended sign-ins',
      every: DAY,
      run: () => this.signIns.removeEndedBy(this.clock.instant(-DAY)),
    });
  }

  async begin(user) {
    const { id } = await this.signIns.add({ userId: user.id, lastSeenAt: this.clock.instant() });
    return { accessToken: this.tokens.issue(id), user };
  }

  /** The user as they are now, or null if the sign-in has ended. Counts as contact. */
  async userOf(signInId) {
    const signIn = await this.signIns.findLive(signInId, this.#idleLimit());
    if (!signIn) return null;
    if (signIn.lastSeenAt < this.clock.instant(-CONTACT_PRECISION)) {
      await this.signIns.touch(signInId, this.clock.instant());
    }

    const known = this.#knownUsers.get(signIn.userId);
    if (known?.version === signIn.userVersion) return known.user;
    const user = Object.freeze(await this.users.find(signIn.userId));
    this.#knownUsers.set(user.id, { version: signIn.userVersion, user });
    return user;
  }

  end(signInId) {
    return this.#endBy((now) => this.signIns.end(signInId, now));
  }

  endAllOf(userId, { except } = {}) {
    return this.#endBy((now) => this.signIns.endAllOf(userId, except, now));
  }

  #endBy(endAt) {
    return this.database.transaction(async () => {
      for (const ended of await endAt(this.clock.instant())) await this.signInEnded.announce(ended);
    });
  }

  #idleLimit() {
    return this.clock.instant(-PERIODS.idleSignIn);
  }
}
