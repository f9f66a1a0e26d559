import { hasDuty, HOUR, PERIODS, Refusal } from '@lanetend/rules';
import { Dependencies, Injectable } from '@nestjs/common';

import { found, narrowScope, requireDuty, scopeOf } from '../../../shared/access.js';
import { FileStore } from '../../../shared/files/file-store.js';
import { Clock } from '../../../shared/time/clock.js';
import { TimedJobs } from '../../../shared/time/timed-jobs.js';
import { toFileReply } from '../dto/files.dto.js';
import { FilesRepository } from '../repositories/files.repository.js';
import { documentMime } from './document-mime.js';

const REMOVED_AT_ONCE = 200;

/** Within its property, a file is as private as what it is attached to. */
function mayRead(actor, file) {
  if (file.unnamedSince) return file.uploaderId === actor.id && hasDuty(actor, 'uploadFiles');
  return file.ownerType === 'equipment' || hasDuty(actor, 'viewContracts');
}

const mayAttach = (actor, file, ownerType) =>
  mayRead(actor, file) && (file.ownerType ?? ownerType) === ownerType;

@Injectable()
@Dependencies(Clock, TimedJobs, FileStore, FilesRepository)
export class FilesService {
  constructor(clock, jobs, store, files) {
    this.clock = clock;
    this.jobs = jobs;
    this.store = store;
    this.files = files;
  }

  onModuleInit() {
    this.jobs.add({ name: 'remove unnamed files', every: HOUR, run: () => this.#removeUnnamed() });
    this.store.sweepRegularly('files', (keys) => this.files.keysInUse(keys));
  }

  async upload(actor, { propertyId, title }, bytes) {
    const mime = await documentMime(bytes);
    if (!mime) throw Refusal.ofField('file', 'not_document');
    narrowScope(actor, propertyId);
    requireDuty(actor, 'uploadFiles');

    const file = await this.files.add({
      propertyId,
      uploaderId: actor.id,
      title,
      mime,
      size: bytes.length,
      fileKey: await this.store.store('files', bytes),
      unnamedSince: this.clock.instant(),
    });
    await this.store.confirm(file.fileKey);
    return toFileReply(file);
  }

  async open(actor, id) {
    const file = found(await this.files.find(actor, id));
    if (!mayRead(actor, file)) throw new Refusal('forbidden');
    return {
      path: this.store.pathOf(file.fileKey),
      mime: file.mime,
      title: file.title,
      confidential: file.ownerType !== 'equipment',
    };
  }

  async attachedTo(owner) {
    return (await this.files.attachedTo(scopeOf(owner.propertyId), owner.id)).map(toFileReply);
  }

  /** Makes `ids` all the files of a record. Call it with the record's property locked. */
  async attach(actor, ids, { ownerType, owner }) {
    const named = await this.files.lockAll(scopeOf(owner.propertyId), ids);
    if (named.length < ids.length) throw Refusal.ofField('fileIds', 'file_unusable', 'not_found');
    if (!named.every((file) => mayAttach(actor, file, ownerType))) {
      throw Refusal.ofField('fileIds', 'file_unusable', 'forbidden');
    }

    await this.files.detachAll(owner.id, this.clock.instant());
    if (ids.length > 0) await this.files.attach(ids, { ownerType, ownerId: owner.id });
  }

  async #removeUnnamed() {
    const before = this.clock.instant(-PERIODS.unnamedPhoto);
    let removed;
    do {
      removed = await this.files.removeUnnamed(before, REMOVED_AT_ONCE);
      await this.store.remove(...removed.map((file) => file.fileKey));
    } while (removed.length === REMOVED_AT_ONCE);
  }
}
