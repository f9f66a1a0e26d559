import { Refusal } from '@lanetend/rules';
import { Dependencies, Injectable } from '@nestjs/common';

import { scopeOf } from '../../../shared/access.js';
import { OrderLinksService } from '../../orders/services/order-links.service.js';
import { OrderEventRecorded } from '../../orders/services/orders.listeners.js';
import { ResultsRepository } from '../repositories/results.repository.js';

/** Keeps to one order for each task and item, whichever of the item's results an order names. */
@Injectable()
@Dependencies(OrderLinksService, OrderEventRecorded, ResultsRepository)
export class FindingOrdersService {
  constructor(links, eventRecorded, results) {
    this.links = links;
    this.eventRecorded = eventRecorded;
    this.results = results;
  }

  onModuleInit() {
    this.links.register('inspectionResultId', (scope, id) => this.#lookUp(scope, id));
    this.eventRecorded.listen((occurrence) => this.#link(occurrence));
  }

  async #lookUp(scope, id) {
    const named = await this.results.find(scope, id);
    if (!named) return undefined;
    const { linkedOrderId } = await this.results.findStanding(scope, named);
    if (linkedOrderId) return { existingOrderId: linkedOrderId };
    if (named.outcome !== 'abnormal') throw new Refusal('wrong_status');
    return { lentPhotoIds: [named.photoId] };
  }

  async #link({ order, before }) {
    if (before || !order.inspectionResultId) return;
    const named = await this.results.find(scopeOf(order.propertyId), order.inspectionResultId);
    await this.results.linkOrder(named, order.id);
  }
}
