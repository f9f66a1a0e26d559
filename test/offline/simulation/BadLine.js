import { setImmediate as nextTurn } from 'node:timers/promises';

import pLimit from 'p-limit';

import { answer, deliver, noAnswer, refusal } from '../network.js';

const FATES = {
  fine: 30,
  requestLost: 3,
  requestLate: 1,
  replyLost: 4,
  replyLate: 3,
  errorAfterCommit: 1,
  unavailable: 1,
  signInEnded: 1,
  loginPage: 1,
};

/**
 * The network of a simulation. It carries one request at a time, so that a seed always plays out
 * alike, and what it holds back is let go only by `release`.
 */
export class BadLine {
  #dice;
  #onReply;
  #inTurn = pLimit(1);
  #held = [];

  isPerfect = true;
  /** The tokens of the phones that have no signal. */
  offline = new Set();

  /** `onReply(request, response)` sees what the server answered, whether or not the phone does. */
  constructor(dice, onReply) {
    this.#dice = dice;
    this.#onReply = onReply;
  }

  carry = async (request) => {
    if (this.isPerfect) return this.#deliver(request);
    const token = request.headers.get('Authorization')?.split(' ')[1];
    const fates = {
      fine: () => this.#deliver(request),
      requestLost: noAnswer,
      requestLate: () => noAnswer(this.#hold().then(() => this.#deliver(request))),
      replyLost: () => this.#deliver(request).then(noAnswer),
      replyLate: () => this.#deliver(request).then((response) => this.#hold(response)),
      errorAfterCommit: () => this.#deliver(request).then(() => refusal(500, 'internal')),
      unavailable: () => refusal(503, 'unavailable'),
      signInEnded: () => refusal(401, 'unauthenticated'),
      loginPage: () => answer(200, '<html>Welcome to our Wi-Fi</html>'),
    };
    return this.offline.has(token) ? noAnswer() : fates[this.#dice.weighted(FATES)]();
  };

  /** Lets one late request or reply go on its way, and says whether there was one. */
  release() {
    if (this.#held.length === 0) return false;
    const [letGo] = this.#held.splice(this.#dice.below(this.#held.length), 1);
    letGo();
    return true;
  }

  /** Waits until the phones have done all that they can do for now. */
  async quiet() {
    do {
      await this.#inTurn(() => {});
      await nextTurn();
    } while (this.#inTurn.activeCount + this.#inTurn.pendingCount > 0);
  }

  #hold(value) {
    return new Promise((resolve) => this.#held.push(() => resolve(value)));
  }

  #deliver(request) {
    return this.#inTurn(async () => {
      const response = await deliver(request);
      this.#onReply(request, response);
      return response;
    });
  }
}
