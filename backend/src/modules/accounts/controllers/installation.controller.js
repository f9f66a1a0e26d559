import { setupInput } from '@lanetend/rules';
import { Bind, Body, Controller, Dependencies, Get, Ip, Post } from '@nestjs/common';

import { VERSION } from '../../../shared/config/package.js';
import { Database } from '../../../shared/db/database.js';
import { Locale, Public } from '../../../shared/http/decorators.js';
import { Documented } from '../../../shared/http/openapi.js';
import { healthReply, signInReply } from '../dto/accounts.dto.js';
import { SetupService } from '../services/setup.service.js';

@Controller()
@Dependencies(Database, SetupService)
export class InstallationController {
  constructor(database, setup) {
    this.database = database;
    this.setup = setup;
  }

  @Get('health')
  @Public()
  @Documented('Check that the server and its database answer', healthReply)
  async health() {
    await this.database.ping();
    return { status: 'ok', version: VERSION };
  }

  @Post('setup')
  @Public()
  @Documented('Create the first account and property, once', signInReply)
  @Bind(Body({ schema: setupInput }), Ip(), Locale())
  setUp(input, address, locale) {
    return this.setup.setUp(input, { address, locale });
  }
}
