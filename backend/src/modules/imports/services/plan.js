import { randomUUID } from 'node:crypto';

/** Lists are sets: their order means nothing. */
export const isSame = (one, other) =>
  Array.isArray(one) ? String(one.toSorted()) === String(other.toSorted()) : one === other;

/** What a sheet would do to the stored records, and what stands in its way. */
export class Plan {
  added = [];
  updated = [];
  unchanged = 0;
  problems = [];
  /** The accounts that get a one-time password. */
  passwordsFor = [];
  #firstRows = new Map();

  /** `cell` is `{ row, column, value }`, and `problem` names an entry of `CELL_PROBLEMS`. */
  refuse(cell, problem, values) {
    this.problems.push({ ...cell, problem, values });
  }

  /** Whether the cell's row is the first to have this key. A later one is refused. */
  claim(key, cell) {
    const first = this.#firstRows.get(key) ?? cell.row;
    this.#firstRows.set(key, first);
    if (first !== cell.row) this.refuse(cell, 'repeated', { first });
    return first === cell.row;
  }

  /** Sets `fields` on a stored record, or else on a new one made from `blank`, and returns it. */
  put(stored, fields, blank) {
    const record = { ...(stored ?? { id: randomUUID(), ...blank }), ...fields };
    if (!stored) this.added.push(record);
    else if (Object.keys(fields).every((key) => isSame(fields[key], stored[key])))
      this.unchanged += 1;
    else this.updated.push(record);
    return record;
  }
}
