import { routeInput, routePatch } from '@lanetend/rules';
import { Bind, Body, Controller, Dependencies, Get, Patch, Post, Query } from '@nestjs/common';

import { Actor, PathId } from '../../../shared/http/decorators.js';
import { Documented } from '../../../shared/http/openapi.js';
import { listOf } from '../../../shared/http/paging.js';
import { propertyQuery } from '../../../shared/http/query-fields.js';
import { namedRouteReply, routeReply } from '../dto/inspections.dto.js';
import { RoutesService } from '../services/routes.service.js';

@Controller('admin/routes')
@Dependencies(RoutesService)
export class AdminRoutesController {
  constructor(routes) {
    this.routes = routes;
  }

  @Get()
  @Documented('List the inspection routes of your properties', listOf(routeReply))
  @Bind(Actor(), Query({ schema: propertyQuery }))
  list(actor, query) {
    return this.routes.list(actor, query);
  }

  @Get(':id')
  @Documented('Read an inspection route, with the names of its equipment', namedRouteReply)
  @Bind(Actor(), PathId())
  read(actor, id) {
    return this.routes.read(actor, id);
  }

  @Post()
  @Documented('Add an inspection route; a task due today exists at once', routeReply)
  @Bind(Actor(), Body({ schema: routeInput }))
  add(actor, input) {
    return this.routes.add(actor, input);
  }

  @Patch(':id')
  @Documented('Change an inspection route from its next task on', routeReply)
  @Bind(Actor(), PathId(), Body({ schema: routePatch }))
  change(actor, id, patch) {
    return this.routes.change(actor, id, patch);
  }
}
