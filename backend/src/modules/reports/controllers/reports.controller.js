import { orderReportQuery } from '@lanetend/rules';
import { Bind, Controller, Dependencies, Get, Query } from '@nestjs/common';

import { Actor, Locale } from '../../../shared/http/decorators.js';
import { Documented } from '../../../shared/http/openapi.js';
import { WORKBOOK_MIME, workbookReply } from '../../../shared/http/workbook-reply.js';
import { orderFilters } from '../../orders/dto/order-queries.dto.js';
import { orderReportReply } from '../dto/reports.dto.js';
import { OrderExportService } from '../services/order-export.service.js';
import { OrderReportService } from '../services/order-report.service.js';

@Controller('orders')
@Dependencies(OrderReportService, OrderExportService)
export class ReportsController {
  constructor(reports, exports) {
    this.reports = reports;
    this.exports = exports;
  }

  @Get('report')
  @Documented('Count and time orders, by type and by assignee', orderReportReply)
  @Bind(Actor(), Query({ schema: orderReportQuery }))
  report(actor, query) {
    return this.reports.read(actor, query);
  }

  @Get('export')
  @Documented('Save a list of orders as a workbook', WORKBOOK_MIME)
  @Bind(Actor(), Query({ schema: orderFilters }), Locale())
  async export(actor, query, locale) {
    return workbookReply(await this.exports.make(actor, query, locale), 'orders');
  }
}
