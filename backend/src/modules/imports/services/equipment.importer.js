import { foldText } from '@lanetend/rules';
import { Dependencies, Injectable } from '@nestjs/common';

import { PropertiesService } from '../../accounts/services/properties.service.js';
import { BulkRepository } from '../repositories/bulk.repository.js';
import { Plan } from './plan.js';
import { PropertyFinder } from './property-finder.js';

const nameKey = ({ propertyId, name }) => `${propertyId}\0${foldText(name)}`;
const placeKey = (record) => `${nameKey(record)}\0${foldText(record.location ?? '')}`;

const scopeOfAll = (records) => ({
  propertyIds: [...new Set(records.map(({ propertyId }) => propertyId))],
});

/** By name, the record that alone has it; null for a name that several share. */
function soleBearers(records) {
  const bearers = new Map();
  for (const record of records) {
    const key = nameKey(record);
    bearers.set(key, bearers.has(key) ? null : record);
  }
  return bearers;
}

/** Equipment is known by its property and name and, where several share those, by its location. */
@Injectable()
@Dependencies(PropertiesService, BulkRepository)
export class EquipmentImporter {
  constructor(properties, bulk) {
    this.properties = properties;
    this.bulk = bulk;
  }

  async plan(records, { actor }) {
    const plan = new Plan();
    const placed = await this.#withProperties(records, actor, plan);
    const stored = await this.bulk.listEquipment(scopeOfAll(placed));
    const byPlace = new Map(stored.map((record) => [placeKey(record), record]));
    const [soleStored, soleListed] = [stored, placed].map(soleBearers);

    for (const { row, ...fields } of placed) {
      const [name, place] = [nameKey(fields), placeKey(fields)];
      plan.claim(place, { row, column: 'name', value: fields.name });
      plan.put(byPlace.get(place) ?? (soleListed.get(name) && soleStored.get(name)), fields);
    }
    return plan;
  }

  async save(plan) {
    await this.properties.lock(scopeOfAll([...plan.added, ...plan.updated]));
    await this.bulk.saveEquipment(plan);
  }

  async #withProperties(records, actor, plan) {
    const finder = new PropertyFinder(await this.properties.listAll(), plan);
    const own = new Set(actor?.propertyIds);
    return records.flatMap(({ property, ...record }) => {
      const cell = { row: record.row, column: 'property', value: property };
      const propertyId = property && finder.idIn(cell);
      if (propertyId && actor && !own.has(propertyId)) {
        plan.refuse(cell, 'foreign_property', { word: property });
      }
      return propertyId && record.name ? [{ ...record, propertyId }] : [];
    });
  }
}
