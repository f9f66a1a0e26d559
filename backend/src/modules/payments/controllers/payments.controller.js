import { paymentInput } from '@lanetend/rules';
import {
  Bind,
  Body,
  Controller,
  Dependencies,
  Get,
  Header,
  HttpCode,
  HttpStatus,
  Post,
  Query,
  Req,
} from '@nestjs/common';

import { Actor, PathId, Public } from '../../../shared/http/decorators.js';
import { Documented } from '../../../shared/http/openapi.js';
import { livePaymentQuery, livePaymentReply, paymentReply } from '../dto/payments.dto.js';
import { PaymentsService } from '../services/payments.service.js';
import { SettlementService } from '../services/settlement.service.js';

@Controller('payments')
@Dependencies(PaymentsService, SettlementService)
export class PaymentsController {
  constructor(payments, settlement) {
    this.payments = payments;
    this.settlement = settlement;
  }

  @Post()
  @Documented('Get a QR code for an unpaid order, closing its live one', paymentReply)
  @Bind(Actor(), Body({ schema: paymentInput }), Req())
  create(actor, input, { ip, socket }) {
    const origin = { phoneIp: ip, serverIp: socket.localAddress, serverPort: socket.localPort };
    return this.payments.create(actor, input, origin);
  }

  @Get()
  @Documented('List an order’s live code, if it has one', livePaymentReply)
  @Bind(Actor(), Query({ schema: livePaymentQuery }))
  live(actor, { orderId }) {
    return this.payments.live(actor, orderId);
  }

  @Get(':id')
  @Documented('Read a payment, asking the bank unless it is paid', paymentReply)
  @Bind(Actor(), PathId())
  poll(actor, id) {
    return this.payments.poll(actor, id);
  }

  @Post('notify')
  @Public()
  @HttpCode(HttpStatus.OK)
  @Header('Content-Type', 'text/plain')
  @Documented('Take the bank’s signed XML, and answer `success` or `fail`', 'text/plain')
  @Bind(Req())
  async notify({ body }) {
    return (await this.settlement.acceptNotification(body)) ? 'success' : 'fail';
  }
}
