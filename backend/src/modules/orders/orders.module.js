import { Module } from '@nestjs/common';

import { AccountsModule } from '../accounts/accounts.module.js';
import { PhotosModule } from '../photos/photos.module.js';
import { OrdersController } from './controllers/orders.controller.js';
import { OrderListsRepository } from './repositories/order-lists.repository.js';
import { OrdersRepository } from './repositories/orders.repository.js';
import { OrderChangesService } from './services/order-changes.service.js';
import { OrderLinksService } from './services/order-links.service.js';
import { OrderReleaseService } from './services/order-release.service.js';
import { OrderTimelineService } from './services/order-timeline.service.js';
import { OrderWritesService } from './services/order-writes.service.js';
import { OrderEventRecorded } from './services/orders.listeners.js';
import { OrdersService } from './services/orders.service.js';

const OFFERED = [OrderEventRecorded, OrderLinksService, OrdersService, OrderTimelineService];

@Module({
  imports: [AccountsModule, PhotosModule],
  controllers: [OrdersController],
  providers: [
    ...OFFERED,
    OrderChangesService,
    OrderListsRepository,
    OrderReleaseService,
    OrdersRepository,
    OrderWritesService,
  ],
  exports: OFFERED,
})
export class OrdersModule {}
