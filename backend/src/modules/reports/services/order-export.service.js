import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

import { LIMITS } from '@lanetend/rules';
import { Dependencies, Injectable } from '@nestjs/common';
import pLimit from 'p-limit';

import { narrowScope, requireDuty } from '../../../shared/access.js';
import { Clock } from '../../../shared/time/clock.js';
import { PropertiesService } from '../../accounts/services/properties.service.js';
import { OrdersService } from '../../orders/services/orders.service.js';

const WRITER = new URL('./order-workbook.thread.js', import.meta.url);

@Injectable()
@Dependencies(Clock, OrdersService, PropertiesService)
export class OrderExportService {
  /** A full workbook takes hundreds of megabytes to make. */
  #oneAtATime = pLimit(1);

  constructor(clock, orders, properties) {
    this.clock = clock;
    this.orders = orders;
    this.properties = properties;
  }

  async make(actor, { propertyId, ...filters }, locale) {
    const scope = narrowScope(actor, propertyId);
    requireDuty(actor, 'viewReport');
    const pages = await this.orders.everyPage(scope, filters, LIMITS.exportRows);
    const properties = await this.properties.list(scope);
    const setting = {
      locale,
      now: this.clock.now(),
      timeZone: this.clock.timeZone,
      propertyNames: new Map(properties.map(({ id, name }) => [id, name])),
    };
    return this.#oneAtATime(() => writeInThread(pages, setting));
  }
}

async function writeInThread(pages, workerData) {
  const thread = new Worker(WRITER, { workerData });
  async function feed() {
    for await (const page of pages) thread.postMessage(page);
    thread.postMessage(null);
  }
  try {
    const [[bytes]] = await Promise.all([once(thread, 'message'), feed()]);
    return bytes;
  } finally {
    await thread.terminate();
  }
}
