import { HOUR, LIMITS, MINUTE, PERIODS, Refusal, SECOND } from '@lanetend/rules';
import { Dependencies, Injectable } from '@nestjs/common';

import { digestOf } from '../../../shared/digest.js';
import { Clock } from '../../../shared/time/clock.js';
import { TimedJobs } from '../../../shared/time/timed-jobs.js';
import { WrongGuessesRepository } from '../repositories/wrong-guesses.repository.js';

@Injectable()
@Dependencies(Clock, TimedJobs, WrongGuessesRepository)
export class GuessLimitService {
  constructor(clock, jobs, wrongGuesses) {
    this.clock = clock;
    this.jobs = jobs;
    this.wrongGuesses = wrongGuesses;
  }

  onModuleInit() {
    this.jobs.add({
      name: 'forget wrong guesses',
      every: HOUR,
      run: () => this.wrongGuesses.forgetBefore(this.clock.now() - PERIODS.guessWindow),
    });
  }

  /** The verdict of `isRight`, unless this address has guessed wrong at `subject` too often. */
  async judge(subject, address, isRight) {
    const key = digestOf(`${address} ${subject}`);
    this.#refuseIfSpent(await this.wrongGuesses.times(key));

    const right = await isRight();
    // Guesses sent together all pass the first check, so each verdict waits for a second one.
    const earlier = right
      ? await this.wrongGuesses.times(key)
      : await this.wrongGuesses.add(key, this.clock.now());
    this.#refuseIfSpent(earlier);
    return right;
  }

  #refuseIfSpent(times) {
    if (times.length < LIMITS.wrongGuesses) return;
    const wait = times[LIMITS.wrongGuesses - 1] + PERIODS.guessWindow - this.clock.now();
    if (wait <= 0) return;
    throw new Refusal('too_many', {
      values: { minutes: Math.ceil(wait / MINUTE), seconds: Math.ceil(wait / SECOND) },
    });
  }
}
