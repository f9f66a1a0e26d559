import { createHash } from 'node:crypto';

/** Random choices that one seed always makes alike. */
export class Dice {
  #seed;
  #throws = 0;

  constructor(seed) {
    this.#seed = seed;
  }

  below(limit) {
    this.#throws += 1;
    return (
      createHash('sha1').update(`${this.#seed}/${this.#throws}`).digest().readUInt32BE() % limit
    );
  }

  oneIn(odds) {
    return this.below(odds) === 0;
  }

  pick(list) {
    return list[this.below(list.length)];
  }

  /** One key of `{ key: weight }`. */
  weighted(weights) {
    return this.pick(Object.entries(weights).flatMap(([key, weight]) => Array(weight).fill(key)));
  }
}
