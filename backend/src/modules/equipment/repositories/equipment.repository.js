import { Injectable } from '@nestjs/common';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';

import { firstRow, Repository } from '../../../shared/db/repository.js';
import { anyOf, containsText } from '../../../shared/db/sql.js';
import { attachmentCount } from '../../files/repositories/files.repository.js';
import { equipment } from '../schemas/equipment.schema.js';
import { sortKeyOf, toEquipmentRow } from './equipment-keys.js';

const { sortKey, searchText, ...RECORD } = getTableColumns(equipment);

@Injectable()
export class EquipmentRepository extends Repository {
  findAll(scope, ids) {
    return this.select(scope, equipment, RECORD).where(anyOf(equipment.id, ids));
  }

  /** The first `count` by name. `cursor` is the name and id to continue after. */
  list(scope, { q, cursor }, count) {
    const conditions = [
      q && containsText(searchText, q),
      cursor && sql`(${sortKey}, ${equipment.id}) > ${[sortKeyOf(cursor[0]), cursor[1]]}`,
    ];
    return this.select(scope, equipment, {
      ...RECORD,
      documentCount: attachmentCount(equipment.id),
    })
      .where(and(...conditions.filter(Boolean)))
      .orderBy(sortKey, equipment.id)
      .limit(count);
  }

  add(record) {
    const row = { id: record.id, ...toEquipmentRow(record) };
    return firstRow(this.insert(equipment).values(row).returning(RECORD));
  }

  replace(record) {
    return firstRow(
      this.update(equipment)
        .set(toEquipmentRow(record))
        .where(eq(equipment.id, record.id))
        .returning(RECORD),
    );
  }
}
