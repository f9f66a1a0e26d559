import { Refusal } from '@lanetend/rules';
import { Dependencies, Injectable } from '@nestjs/common';

import { found, narrowScope, requireDuty, scopeOf } from '../../../shared/access.js';
import { Database } from '../../../shared/db/database.js';
import { toPage } from '../../../shared/http/paging.js';
import { WriteReceipts } from '../../../shared/receipts/write-receipts.js';
import { PropertiesService } from '../../accounts/services/properties.service.js';
import { FilesService } from '../../files/services/files.service.js';
import { OrderLinksService } from '../../orders/services/order-links.service.js';
import { EquipmentRepository } from '../repositories/equipment.repository.js';

@Injectable()
@Dependencies(
  Database,
  WriteReceipts,
  PropertiesService,
  OrderLinksService,
  FilesService,
  EquipmentRepository,
)
export class EquipmentService {
  constructor(database, receipts, properties, orderLinks, files, equipment) {
    this.database = database;
    this.receipts = receipts;
    this.properties = properties;
    this.orderLinks = orderLinks;
    this.files = files;
    this.equipment = equipment;
  }

  onModuleInit() {
    this.orderLinks.register('equipmentId', (scope, id) => this.#find(scope, id));
  }

  /** `{ id, propertyId, name, model, location }` for those of `ids` that lie in the scope. */
  findAll(scope, ids) {
    return this.equipment.findAll(scope, ids);
  }

  async list(actor, { propertyId, limit, ...filters }) {
    const rows = await this.equipment.list(narrowScope(actor, propertyId), filters, limit + 1);
    return toPage(rows, limit, ({ name, id }) => [name, id]);
  }

  async read(actor, id) {
    return this.#withDocuments(found(await this.#find(actor, id)));
  }

  add(actor, input) {
    const scope = narrowScope(actor, input.propertyId);
    requireDuty(actor, 'administer');
    return this.database.transaction(async () => {
      await this.properties.lock(scope);
      if (input.id && (await this.receipts.isRepeat(actor, 'equipment', input))) {
        return this.read(actor, input.id);
      }
      return this.#attach(actor, await this.equipment.add(input), input.fileIds);
    });
  }

  async change(actor, id, { fileIds, ...patch }) {
    const { propertyId } = found(await this.#find(actor, id));
    narrowScope(actor, patch.propertyId);
    requireDuty(actor, 'administer');
    // Routes, orders and drafts still on phones name it within its property.
    if ((patch.propertyId ?? propertyId) !== propertyId) {
      throw Refusal.ofField('propertyId', 'property_fixed');
    }

    return this.database.transaction(async () => {
      await this.properties.lock(scopeOf(propertyId));
      const changed = await this.equipment.replace({ ...(await this.#find(actor, id)), ...patch });
      return this.#attach(actor, changed, fileIds);
    });
  }

  async #find(scope, id) {
    return (await this.findAll(scope, [id]))[0];
  }

  async #attach(actor, record, fileIds) {
    if (fileIds) await this.files.attach(actor, fileIds, { ownerType: 'equipment', owner: record });
    return this.#withDocuments(record);
  }

  async #withDocuments(record) {
    const files = await this.files.attachedTo(record);
    const documents = files.map((file) => ({ ...file, equipmentId: record.id }));
    return { ...record, documentCount: documents.length, documents };
  }
}
