import { SECOND } from '@lanetend/rules';

const BETWEEN_REPORTS = 3 * SECOND;

/** Counts rows and files, and reports them to `progress` now and then. */
export class Tally {
  rows = 0;
  files = 0;
  #reportedAt = Date.now();

  constructor(progress) {
    this.progress = progress;
  }

  add({ rows = 0, files = 0 }) {
    this.rows += rows;
    this.files += files;
    if (Date.now() - this.#reportedAt < BETWEEN_REPORTS) return;
    this.#reportedAt = Date.now();
    this.progress(`${this} so far…`);
  }

  toString() {
    return `${this.rows.toLocaleString('en')} rows and ${this.files.toLocaleString('en')} files`;
  }
}
