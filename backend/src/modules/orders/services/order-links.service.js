import { Refusal } from '@lanetend/rules';
import { Dependencies, Injectable } from '@nestjs/common';

import { scopeOf } from '../../../shared/access.js';
import { OrdersRepository } from '../repositories/orders.repository.js';

const LINK_FIELDS = ['sourceOrderId', 'equipmentId', 'inspectionResultId'];

/** Checks the records that a new order names. The module that owns such records looks them up. */
@Injectable()
@Dependencies(OrdersRepository)
export class OrderLinksService {
  #lookUps = new Map();

  constructor(orders) {
    this.register('sourceOrderId', async (scope, id) => {
      const source = await orders.find(scope, id);
      return source && { lentPhotoIds: source.photos.map((photo) => photo.id) };
    });
  }

  /**
   * `lookUp(scope, id)` runs with the order's property locked, and returns nothing if that has no
   * such record. What it does return may have `lentPhotoIds`, which the order may then name, or an
   * `existingOrderId`, which is then the answer in place of a new order.
   */
  register(field, lookUp) {
    this.#lookUps.set(field, lookUp);
  }

  async follow(input) {
    const links = [];
    for (const field of LINK_FIELDS.filter((name) => input[name])) {
      const link = await this.#lookUps.get(field)?.(scopeOf(input.propertyId), input[field]);
      if (!link) throw Refusal.ofField(field, 'unknown_record', 'not_found');
      links.push(link);
    }
    return {
      lentPhotoIds: links.flatMap((link) => link.lentPhotoIds ?? []),
      existingOrderId: links.find((link) => link.existingOrderId)?.existingOrderId,
    };
  }
}
