import { Dependencies, Injectable } from '@nestjs/common';

import { requireDuty } from '../../../shared/access.js';
import { Database } from '../../../shared/db/database.js';
import { AccountsService } from '../../accounts/services/accounts.service.js';
import { PropertiesService } from '../../accounts/services/properties.service.js';

@Injectable()
@Dependencies(Database, PropertiesService, AccountsService)
export class AdminPropertiesService {
  constructor(database, properties, accounts) {
    this.database = database;
    this.properties = properties;
    this.accounts = accounts;
  }

  async list(actor) {
    requireDuty(actor, 'administer');
    return { items: await this.properties.listAll() };
  }

  add(actor, input) {
    requireDuty(actor, 'administer');
    return this.database.transaction(async () => {
      const property = await this.properties.add(input);
      await this.accounts.assign(actor.id, [property.id]);
      return property;
    });
  }

  change(actor, id, patch) {
    requireDuty(actor, 'administer');
    return this.properties.change(id, patch);
  }
}
