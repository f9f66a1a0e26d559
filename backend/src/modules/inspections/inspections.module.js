import { Module } from '@nestjs/common';

import { AccountsModule } from '../accounts/accounts.module.js';
import { EquipmentModule } from '../equipment/equipment.module.js';
import { OrdersModule } from '../orders/orders.module.js';
import { PhotosModule } from '../photos/photos.module.js';
import { AdminRoutesController } from './controllers/admin-routes.controller.js';
import { InspectionTasksController } from './controllers/inspection-tasks.controller.js';
import { ResultsRepository } from './repositories/results.repository.js';
import { RoutesRepository } from './repositories/routes.repository.js';
import { StatisticsRepository } from './repositories/statistics.repository.js';
import { TasksRepository } from './repositories/tasks.repository.js';
import { FindingOrdersService } from './services/finding-orders.service.js';
import { RouteItemsService } from './services/route-items.service.js';
import { RoutesService } from './services/routes.service.js';
import { StatisticsService } from './services/statistics.service.js';
import { TaskScheduleService } from './services/task-schedule.service.js';
import { TasksService } from './services/tasks.service.js';

@Module({
  imports: [AccountsModule, EquipmentModule, OrdersModule, PhotosModule],
  controllers: [AdminRoutesController, InspectionTasksController],
  providers: [
    FindingOrdersService,
    ResultsRepository,
    RouteItemsService,
    RoutesRepository,
    RoutesService,
    StatisticsRepository,
    StatisticsService,
    TaskScheduleService,
    TasksRepository,
    TasksService,
  ],
})
export class InspectionRoundsModule {}
