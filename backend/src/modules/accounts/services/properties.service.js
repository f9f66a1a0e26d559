import { Refusal } from '@lanetend/rules';
import { Dependencies, Injectable } from '@nestjs/common';

import { found, narrowScope } from '../../../shared/access.js';
import { Database } from '../../../shared/db/database.js';
import { Clock } from '../../../shared/time/clock.js';
import { InstallationRepository } from '../repositories/installation.repository.js';
import { PropertiesRepository } from '../repositories/properties.repository.js';

@Injectable()
@Dependencies(Database, Clock, InstallationRepository, PropertiesRepository)
export class PropertiesService {
  constructor(database, clock, installation, properties) {
    this.database = database;
    this.clock = clock;
    this.installation = installation;
    this.properties = properties;
  }

  list(scope) {
    return this.properties.list(scope);
  }

  listAll() {
    return this.properties.listAll();
  }

  findByCode(code) {
    return this.properties.findByCode(code);
  }

  /** The scope's properties, with all that a phone needs to tell what it must fetch again. */
  async overview(scope) {
    return {
      items: await this.list(scope),
      ...(await this.installation.versions()),
      serverTime: this.clock.instant(),
      utcOffsetMinutes: this.clock.utcOffsetMinutes(),
    };
  }

  /** `{ epoch, revision }`: how far a property's history has come. */
  positionOf(scope, propertyId) {
    return this.properties.position(narrowScope(scope, propertyId));
  }

  /** The first step of a write: until its transaction ends, other writes to these properties wait. */
  async lock(scope) {
    const locked = await this.properties.lock(scope);
    if (locked.length < new Set(scope.propertyIds).size) throw new Refusal('not_found');
  }

  /** Takes the next revision, and adds `raised` to the order numbers and `opened` to the open count. */
  advance(propertyId, counts) {
    return this.properties.advance(propertyId, counts);
  }

  add(input) {
    return this.database.transaction(async () => {
      await this.#reserveCode(input.code);
      return this.properties.add(input);
    });
  }

  change(id, patch) {
    return this.database.transaction(async () => {
      if (patch.code) await this.#reserveCode(patch.code, id);
      return found(await this.properties.change(id, patch));
    });
  }

  async #reserveCode(code, ownId) {
    await this.installation.lock();
    const holder = await this.properties.findByCode(code);
    if (holder && holder.id !== ownId) throw Refusal.ofField('code', 'taken', 'duplicate');
  }
}
