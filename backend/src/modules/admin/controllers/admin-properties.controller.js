import { propertyInput, propertyPatch } from '@lanetend/rules';
import { Bind, Body, Controller, Dependencies, Get, Patch, Post } from '@nestjs/common';

import { Actor, PathId } from '../../../shared/http/decorators.js';
import { Documented } from '../../../shared/http/openapi.js';
import { listOf } from '../../../shared/http/paging.js';
import { propertyReply } from '../../accounts/dto/accounts.dto.js';
import { AdminPropertiesService } from '../services/admin-properties.service.js';

@Controller('admin/properties')
@Dependencies(AdminPropertiesService)
export class AdminPropertiesController {
  constructor(properties) {
    this.properties = properties;
  }

  @Get()
  @Documented('List every property of the installation', listOf(propertyReply))
  @Bind(Actor())
  list(actor) {
    return this.properties.list(actor);
  }

  @Post()
  @Documented('Add a property, to which you are then assigned', propertyReply)
  @Bind(Actor(), Body({ schema: propertyInput }))
  add(actor, input) {
    return this.properties.add(actor, input);
  }

  @Patch(':id')
  @Documented('Change a property’s name or code', propertyReply)
  @Bind(Actor(), PathId(), Body({ schema: propertyPatch }))
  change(actor, id, patch) {
    return this.properties.change(actor, id, patch);
  }
}
