import { Module } from '@nestjs/common';

import { AccountsModule } from '../accounts/accounts.module.js';
import { OrdersModule } from '../orders/orders.module.js';
import { ReportsController } from './controllers/reports.controller.js';
import { ReportRowsRepository } from './repositories/report-rows.repository.js';
import { OrderExportService } from './services/order-export.service.js';
import { OrderReportService } from './services/order-report.service.js';

@Module({
  imports: [AccountsModule, OrdersModule],
  controllers: [ReportsController],
  providers: [OrderExportService, OrderReportService, ReportRowsRepository],
})
export class ReportsModule {}
