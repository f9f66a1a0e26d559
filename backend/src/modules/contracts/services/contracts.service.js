import { randomUUID } from 'node:crypto';

import { canApproveContracts, decisionRefusal, Refusal } from '@lanetend/rules';
import { Dependencies, Injectable } from '@nestjs/common';

import { found, narrowScope, requireDuty, scopeOf } from '../../../shared/access.js';
import { Database } from '../../../shared/db/database.js';
import { toPage } from '../../../shared/http/paging.js';
import { WriteReceipts } from '../../../shared/receipts/write-receipts.js';
import { Clock } from '../../../shared/time/clock.js';
import { PropertiesService } from '../../accounts/services/properties.service.js';
import { StaffService } from '../../accounts/services/staff.service.js';
import { FilesService } from '../../files/services/files.service.js';
import { MessagesService } from '../../push/services/messages.service.js';
import { ContractsRepository } from '../repositories/contracts.repository.js';

const STATUS_AFTER = { approve: 'approved', reject: 'rejected' };

@Injectable()
@Dependencies(
  Database,
  Clock,
  WriteReceipts,
  PropertiesService,
  StaffService,
  FilesService,
  MessagesService,
  ContractsRepository,
)
export class ContractsService {
  constructor(database, clock, receipts, properties, staff, files, messages, contracts) {
    this.database = database;
    this.clock = clock;
    this.receipts = receipts;
    this.properties = properties;
    this.staff = staff;
    this.files = files;
    this.messages = messages;
    this.contracts = contracts;
  }

  async list(actor, { propertyId, limit, ...filters }) {
    const scope = narrowScope(actor, propertyId);
    requireDuty(actor, 'viewContracts');
    const rows = await this.contracts.latest(scope, filters, limit + 1);
    return toPage(rows, limit, ({ createdAt, id }) => [createdAt, id]);
  }

  async read(actor, id) {
    return this.#toReply(await this.#find(actor, id));
  }

  enter(actor, input) {
    const scope = narrowScope(actor, input.propertyId);
    requireDuty(actor, 'enterContracts');
    return this.database.transaction(async () => {
      await this.properties.lock(scope);
      const isRepeat = input.id && (await this.receipts.isRepeat(actor, 'contract', input));
      const stored = isRepeat ? this.contracts.find(scope, input.id) : this.#add(actor, input);
      return this.#toReply(await stored);
    });
  }

  async decide(actor, id, { decision, comment = null }) {
    const { propertyId } = await this.#find(actor, id);
    return this.database.transaction(async () => {
      await this.properties.lock(scopeOf(propertyId));
      const contract = await this.#find(actor, id);
      const needsApprover = await this.#needsApprover(contract);
      const refusal = decisionRefusal(actor, { ...contract, needsApprover });
      if (refusal) throw new Refusal(refusal);

      const decided = await this.contracts.decide(id, {
        status: STATUS_AFTER[decision],
        approverId: actor.id,
        approverName: actor.name,
        comment,
        decidedAt: this.clock.instant(),
      });
      return this.#toReply(decided);
    });
  }

  async #find(actor, id) {
    const contract = found(await this.contracts.find(actor, id));
    requireDuty(actor, 'viewContracts');
    return contract;
  }

  async #add(actor, { id = randomUUID(), fileIds = [], ...fields }) {
    await this.files.attach(actor, fileIds, { ownerType: 'contract', owner: { ...fields, id } });

    const approver = await this.#approverOf(fields);
    if (!approver) throw new Refusal('bad_approver');

    const contract = await this.contracts.add({
      ...fields,
      id,
      creatorId: actor.id,
      creatorName: actor.name,
      approverName: approver.name,
      createdAt: this.clock.instant(),
    });
    await this.messages.tellApprover(contract, actor);
    return contract;
  }

  /** The approver, as long as they are an active manager of the property. */
  async #approverOf({ propertyId, approverId }) {
    const roster = await this.staff.rosterOf(propertyId);
    return roster.filter(canApproveContracts).find((user) => user.id === approverId);
  }

  async #needsApprover(contract) {
    return contract.status === 'pending' && !(await this.#approverOf(contract));
  }

  async #toReply(contract) {
    return {
      ...contract,
      needsApprover: await this.#needsApprover(contract),
      attachments: await this.files.attachedTo(contract),
    };
  }
}
