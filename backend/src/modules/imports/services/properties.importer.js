import { foldText, LIMITS } from '@lanetend/rules';
import { Dependencies, Injectable } from '@nestjs/common';

import { AccountsService } from '../../accounts/services/accounts.service.js';
import { PropertiesService } from '../../accounts/services/properties.service.js';
import { BulkRepository } from '../repositories/bulk.repository.js';
import { Plan } from './plan.js';

const idsOf = (records) => records.map(({ id }) => id);

const hasRoomFor = ({ propertyIds }, added) =>
  added.length > 0 && propertyIds.length + added.length <= LIMITS.propertiesPerUser;

/** A property is known by its code. New ones are assigned to whoever imports them in the app. */
@Injectable()
@Dependencies(PropertiesService, AccountsService, BulkRepository)
export class PropertiesImporter {
  constructor(properties, accounts, bulk) {
    this.properties = properties;
    this.accounts = accounts;
    this.bulk = bulk;
  }

  async plan(records) {
    const plan = new Plan();
    const stored = new Map(
      (await this.properties.listAll()).map((each) => [foldText(each.code), each]),
    );
    for (const { row, code, name } of records.filter(({ code }) => code)) {
      plan.claim(foldText(code), { row, column: 'code', value: code });
      plan.put(stored.get(foldText(code)), { name }, { code });
    }
    return plan;
  }

  async save(plan, { actor }) {
    await this.properties.lock({
      propertyIds: idsOf(plan.updated).concat(actor?.propertyIds ?? []),
    });
    await this.bulk.saveProperties(plan);
    const addedIds = idsOf(plan.added);
    if (actor && hasRoomFor(actor, addedIds)) await this.accounts.assign(actor.id, addedIds);
  }
}
