import { Module } from '@nestjs/common';

import { OrdersModule } from '../orders/orders.module.js';
import { BankGateway } from './bank/bank-gateway.js';
import { PaymentsController } from './controllers/payments.controller.js';
import { PaymentsRepository } from './repositories/payments.repository.js';
import { ChargingService } from './services/charging.service.js';
import { CodeWithdrawalService } from './services/code-withdrawal.service.js';
import { PaymentsService } from './services/payments.service.js';
import { SettlementService } from './services/settlement.service.js';
import { TradeChecksService } from './services/trade-checks.service.js';

@Module({
  imports: [OrdersModule],
  controllers: [PaymentsController],
  providers: [
    BankGateway,
    ChargingService,
    CodeWithdrawalService,
    PaymentsRepository,
    PaymentsService,
    SettlementService,
    TradeChecksService,
  ],
})
export class PaymentsModule {}
