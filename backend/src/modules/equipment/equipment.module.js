import { Module } from '@nestjs/common';

import { AccountsModule } from '../accounts/accounts.module.js';
import { FilesModule } from '../files/files.module.js';
import { OrdersModule } from '../orders/orders.module.js';
import { EquipmentController } from './controllers/equipment.controller.js';
import { EquipmentRepository } from './repositories/equipment.repository.js';
import { EquipmentService } from './services/equipment.service.js';

@Module({
  imports: [AccountsModule, FilesModule, OrdersModule],
  controllers: [EquipmentController],
  providers: [EquipmentRepository, EquipmentService],
  exports: [EquipmentService],
})
export class EquipmentModule {}
