import { randomUUID } from 'node:crypto';

import { Refusal } from '@lanetend/rules';
import { Dependencies, Injectable } from '@nestjs/common';

import { scopeOf } from '../../../shared/access.js';
import { EquipmentService } from '../../equipment/services/equipment.service.js';

@Injectable()
@Dependencies(EquipmentService)
export class RouteItemsService {
  constructor(equipment) {
    this.equipment = equipment;
  }

  /** The items of a `routeInput` as they are stored. Their equipment must be the property's. */
  async forRoute(input) {
    const linked = await this.#equipmentOf(input);
    return input.items.map(({ name, equipmentId = null }, index) => {
      if (equipmentId && !linked.has(equipmentId)) {
        throw Refusal.ofField(`items.${index}.equipmentId`, 'unknown_record', 'not_found');
      }
      return { id: randomUUID(), name, equipmentId };
    });
  }

  /** A task's copy also says where the equipment is, so that an order can be raised offline. */
  async forTask(route) {
    const linked = await this.#equipmentOf(route);
    return route.items.map((item) => ({
      ...item,
      equipmentLocation: linked.get(item.equipmentId)?.location ?? null,
    }));
  }

  async withEquipmentNames(route) {
    const linked = await this.#equipmentOf(route);
    return route.items.map((item) => ({
      ...item,
      equipmentName: linked.get(item.equipmentId)?.name ?? null,
    }));
  }

  async #equipmentOf({ propertyId, items }) {
    const ids = items.map(({ equipmentId }) => equipmentId).filter(Boolean);
    const records = ids.length > 0 ? await this.equipment.findAll(scopeOf(propertyId), ids) : [];
    return new Map(records.map((record) => [record.id, record]));
  }
}
