import { Module } from '@nestjs/common';

import { AccountsModule } from './modules/accounts/accounts.module.js';
import { AdminModule } from './modules/admin/admin.module.js';
import { ContractsModule } from './modules/contracts/contracts.module.js';
import { EquipmentModule } from './modules/equipment/equipment.module.js';
import { FilesModule } from './modules/files/files.module.js';
import { ImportsModule } from './modules/imports/imports.module.js';
import { InspectionRoundsModule } from './modules/inspections/inspections.module.js';
import { OrdersModule } from './modules/orders/orders.module.js';
import { PaymentsModule } from './modules/payments/payments.module.js';
import { PhotosModule } from './modules/photos/photos.module.js';
import { PushModule } from './modules/push/push.module.js';
import { ReportsModule } from './modules/reports/reports.module.js';
import { SharedModule } from './shared/shared.module.js';

// prettier-ignore
const DOMAINS = [
  AccountsModule,
  AdminModule,
  ContractsModule,
  EquipmentModule,
  FilesModule,
  ImportsModule,
  InspectionRoundsModule,
  OrdersModule,
  PaymentsModule,
  PhotosModule,
  PushModule,
  ReportsModule,
];

@Module({ imports: DOMAINS })
export class AppModule {
  /** `surroundings` is what `SharedModule.register` takes. */
  static register(surroundings) {
    return { module: AppModule, imports: [SharedModule.register(surroundings)] };
  }
}
