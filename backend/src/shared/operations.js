import { Refusal } from '@lanetend/rules';
import { Dependencies, Injectable } from '@nestjs/common';

import { OperatorError } from './config/operator-error.js';
import { refusalIn } from './errors.js';
import { LOGGER } from './logger.js';

/** What the command line may ask of an installation. Whoever can ask owns its data. */
@Injectable()
@Dependencies(LOGGER)
export class Operations {
  #operations = new Map();

  constructor(logger) {
    this.logger = logger;
  }

  /**
   * Call it from `onModuleInit`. `run(input, { progress, signal })` takes and returns JSON.
   * `progress(line)` is shown to the operator, and `signal` aborts when they give up.
   */
  add(name, run) {
    this.#operations.set(name, run);
  }

  /** `{ result }` or `{ refusal }`. It never throws. */
  async outcomeOf({ name, input }, context) {
    try {
      return { result: await this.#operations.get(name)(input, context) };
    } catch (error) {
      if (error instanceof OperatorError) return { refusal: { message: error.message } };
      const refusal = refusalIn(error);
      if (!refusal && !context.signal.aborted) {
        this.logger.error({ error, operation: name }, 'An operation failed');
      }
      return { refusal: (refusal ?? new Refusal('internal')).toBody('en') };
    }
  }
}
