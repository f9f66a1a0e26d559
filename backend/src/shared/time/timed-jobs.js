import { Dependencies, Injectable } from '@nestjs/common';

import { LOGGER } from '../logger.js';

/** Work that recurs. Every server process runs every job, so a job must be safe to run twice. */
@Injectable()
@Dependencies(LOGGER)
export class TimedJobs {
  #jobs = new Map();
  #timers = [];
  #running = new Map();

  constructor(logger) {
    this.logger = logger;
  }

  /** Call it from `onModuleInit`. The job runs at start-up and then `every` so many milliseconds. */
  add({ name, every, run }) {
    this.#jobs.set(name, { every, run });
  }

  start() {
    for (const [name, { every }] of this.#jobs) {
      this.#runUnlessBusy(name);
      this.#timers.push(setInterval(() => this.#runUnlessBusy(name), every));
    }
  }

  /** Runs the named jobs, or all, one after another. A failure is the caller's to handle. */
  async runNow(...names) {
    for (const name of names.length > 0 ? names : this.#jobs.keys()) {
      await this.#jobs.get(name).run();
    }
  }

  async onModuleDestroy() {
    this.#timers.forEach(clearInterval);
    await Promise.all(this.#running.values());
  }

  #runUnlessBusy(name) {
    if (this.#running.has(name)) return;
    const run = this.runNow(name)
      .catch((error) => this.logger.error({ error, job: name }, 'A timed job failed'))
      .finally(() => this.#running.delete(name));
    this.#running.set(name, run);
  }
}
