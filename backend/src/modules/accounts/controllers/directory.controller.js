import { Bind, Controller, Dependencies, Get, Query } from '@nestjs/common';

import { Actor } from '../../../shared/http/decorators.js';
import { Documented } from '../../../shared/http/openapi.js';
import { listOf } from '../../../shared/http/paging.js';
import { propertyQuery } from '../../../shared/http/query-fields.js';
import { colleagueReply, overviewReply } from '../dto/accounts.dto.js';
import { PropertiesService } from '../services/properties.service.js';
import { StaffService } from '../services/staff.service.js';

@Controller()
@Dependencies(PropertiesService, StaffService)
export class DirectoryController {
  constructor(properties, staff) {
    this.properties = properties;
    this.staff = staff;
  }

  @Get('properties')
  @Documented('List your properties, with their revisions and the site’s time', overviewReply)
  @Bind(Actor())
  listProperties(actor) {
    return this.properties.overview(actor);
  }

  @Get('staff')
  @Documented('List the active staff of one or all of your properties', listOf(colleagueReply))
  @Bind(Actor(), Query({ schema: propertyQuery }))
  async listStaff(actor, { propertyId }) {
    return { items: await this.staff.colleaguesOf(actor, propertyId) };
  }
}
