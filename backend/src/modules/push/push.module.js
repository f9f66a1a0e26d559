import { Module } from '@nestjs/common';

import { AccountsModule } from '../accounts/accounts.module.js';
import { OrdersModule } from '../orders/orders.module.js';
import { DevicesController } from './controllers/devices.controller.js';
import { MessagesController } from './controllers/messages.controller.js';
import { DevicesRepository } from './repositories/devices.repository.js';
import { InboxRepository } from './repositories/inbox.repository.js';
import { MessagesRepository } from './repositories/messages.repository.js';
import { MissedDeadlinesRepository } from './repositories/missed-deadlines.repository.js';
import { DevicesService } from './services/devices.service.js';
import { InboxService } from './services/inbox.service.js';
import { MessagesService } from './services/messages.service.js';
import { OverdueService } from './services/overdue.service.js';
import { StreamsService } from './services/streams.service.js';

@Module({
  imports: [AccountsModule, OrdersModule],
  controllers: [DevicesController, MessagesController],
  providers: [
    DevicesRepository,
    DevicesService,
    InboxRepository,
    InboxService,
    MessagesRepository,
    MessagesService,
    MissedDeadlinesRepository,
    OverdueService,
    StreamsService,
  ],
  exports: [MessagesService],
})
export class PushModule {}
