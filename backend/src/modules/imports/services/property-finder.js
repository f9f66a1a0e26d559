import { foldText, LIMITS } from '@lanetend/rules';

import { splitList } from '../sheets/cells.js';

const SEVERAL = Symbol('several');

/** Finds the properties that cells name, by code or else by name, and refuses cells in `plan`. */
export class PropertyFinder {
  #ids = new Map();

  constructor(properties, plan) {
    this.plan = plan;
    for (const { id, name } of properties) {
      const key = foldText(name);
      this.#ids.set(key, this.#ids.has(key) ? SEVERAL : id);
    }
    for (const { id, code } of properties) this.#ids.set(foldText(code), id);
  }

  idIn(cell, word = cell.value) {
    const id = this.#ids.get(foldText(word));
    if (id && id !== SEVERAL) return id;
    this.plan.refuse(cell, id ? 'namesake_properties' : 'unknown_property', { word });
    return null;
  }

  idsIn(cell) {
    const words = splitList(cell.value, (word) => this.#ids.has(foldText(word)));
    const maximum = LIMITS.propertiesPerUser;
    if (words.length === 0) this.plan.refuse(cell, 'required');
    if (words.length > maximum) this.plan.refuse(cell, 'too_many_items', { maximum });

    const ids = new Set();
    for (const word of words) {
      const id = this.idIn(cell, word);
      if (!id) break;
      ids.add(id);
    }
    return [...ids];
  }
}
