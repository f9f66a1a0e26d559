import { actionInput, orderInput } from '@lanetend/rules';
import { Bind, Body, Controller, Dependencies, Get, Post, Query } from '@nestjs/common';

import { Actor, PathId } from '../../../shared/http/decorators.js';
import { Documented } from '../../../shared/http/openapi.js';
import { pageOf } from '../../../shared/http/paging.js';
import { orderChangesQuery, orderListQuery } from '../dto/order-queries.dto.js';
import { listedOrderReply, orderChangesReply, orderReply } from '../dto/order-replies.dto.js';
import { OrderChangesService } from '../services/order-changes.service.js';
import { OrderWritesService } from '../services/order-writes.service.js';
import { OrdersService } from '../services/orders.service.js';

@Controller('orders')
@Dependencies(OrdersService, OrderChangesService, OrderWritesService)
export class OrdersController {
  constructor(orders, changes, writes) {
    this.orders = orders;
    this.changes = changes;
    this.writes = writes;
  }

  @Get()
  @Documented('List orders, latest received first', pageOf(listedOrderReply))
  @Bind(Actor(), Query({ schema: orderListQuery }))
  list(actor, query) {
    return this.orders.list(actor, query);
  }

  @Get('changes')
  @Documented('Read a property’s open orders, and then whatever changes', orderChangesReply)
  @Bind(Actor(), Query({ schema: orderChangesQuery }))
  readChanges(actor, query) {
    return this.changes.read(actor, query);
  }

  @Get(':id')
  @Documented('Read an order with its timeline', orderReply)
  @Bind(Actor(), PathId())
  read(actor, id) {
    return this.orders.read(actor, id);
  }

  @Post()
  @Documented('Raise an order; safe to repeat', orderReply)
  @Bind(Actor(), Body({ schema: orderInput }))
  raise(actor, input) {
    return this.writes.raise(actor, input);
  }

  @Post(':id/events')
  @Documented('Take an action on an order; safe to repeat', orderReply)
  @Bind(Actor(), PathId(), Body({ schema: actionInput }))
  act(actor, id, input) {
    return this.writes.act(actor, id, input);
  }
}
