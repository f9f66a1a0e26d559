import { Injectable } from '@nestjs/common';
import { eq, sql } from 'drizzle-orm';

import { firstRow, GIVEN_SCOPE, Repository } from '../../../shared/db/repository.js';
import { installation, properties } from '../schemas/accounts.schema.js';

const { id, name, code, revision, openCount, lastOrderNumber } = properties;
const PROPERTY = { id, name, code, revision, openCount };

@Injectable()
export class PropertiesRepository extends Repository {
  #list = this.select(GIVEN_SCOPE, properties, PROPERTY).orderBy(code).prepare('properties_list');

  #position = this.select(GIVEN_SCOPE, properties, { epoch: installation.epoch, revision })
    .crossJoin(installation)
    .prepare('properties_position');

  // The weaker lock lets others go on adding rows that merely refer to the property.
  #lock = this.select(GIVEN_SCOPE, properties, { id })
    .orderBy(id)
    .for('no key update', { of: properties })
    .prepare('properties_lock');

  #advance = this.update(properties)
    .set({
      revision: sql`${revision} + 1`,
      lastOrderNumber: sql`${lastOrderNumber} + ${sql.placeholder('raised')}`,
      openCount: sql`${openCount} + ${sql.placeholder('opened')}`,
    })
    .where(eq(id, sql.placeholder('propertyId')))
    .returning({ code, revision, lastOrderNumber })
    .prepare('properties_advance');

  list({ propertyIds }) {
    return this.#list.execute({ propertyIds });
  }

  position({ propertyIds }) {
    return firstRow(this.#position.execute({ propertyIds }));
  }

  listAll() {
    return this.unscoped.select(PROPERTY).from(properties).orderBy(code);
  }

  findByCode(typed) {
    return firstRow(
      this.unscoped
        .select(PROPERTY)
        .from(properties)
        .where(sql`lower(${code}) = lower(${typed})`),
    );
  }

  lock({ propertyIds }) {
    return this.#lock.execute({ propertyIds });
  }

  advance(propertyId, { raised, opened }) {
    return firstRow(this.#advance.execute({ propertyId, raised, opened }));
  }

  add(values) {
    return firstRow(this.insert(properties).values(values).returning(PROPERTY));
  }

  change(propertyId, values) {
    return firstRow(
      this.update(properties)
        .set({ name: values.name ?? name, code: values.code ?? code })
        .where(eq(id, propertyId))
        .returning(PROPERTY),
    );
  }
}
