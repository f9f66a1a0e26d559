import { Clock } from '#backend/shared/time/clock.js';

/** Keeps ticking from wherever it is moved to. */
export class MovableClock extends Clock {
  #ahead = 0;

  now() {
    return super.now() + this.#ahead;
  }

  advance(milliseconds) {
    this.#ahead += milliseconds;
  }

  /** Takes milliseconds or ISO 8601 text. */
  moveTo(time) {
    this.advance(new Date(time) - this.now());
  }
}
