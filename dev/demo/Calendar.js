/** Things that happened in the past, played in order with the server's clock set to each. */
export class Calendar {
  #clock;
  #entries = [];

  constructor(clock) {
    this.#clock = clock;
  }

  /** `deed` is done `ago` milliseconds before now. */
  add(ago, deed) {
    this.#entries.push({ ago, deed });
  }

  async play() {
    for (const { ago, deed } of this.#entries.sort((a, b) => b.ago - a.ago)) {
      this.#clock.moveTo(Date.now() - ago);
      await deed();
    }
    this.#clock.moveTo(Date.now());
  }
}
