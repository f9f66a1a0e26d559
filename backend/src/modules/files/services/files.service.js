import { hasDuty, Refusal } from '@lanetend/rules';
import { Dependencies, Injectable } from '@nestjs/common';

import { found, narrowScope, requireDuty, scopeOf } from '../../../shared/access.js';
import { FileStore } from '../../../shared/files/file-store.js';
import { FileUpkeep } from '../../../shared/files/file-upkeep.js';
import { Clock } from '../../../shared/time/clock.js';
import { toFileReply } from '../dto/files.dto.js';
import { FilesRepository } from '../repositories/files.repository.js';
import { documentMime } from './document-mime.js';

/** Within its property, a file is as private as what it is attached to. */
function mayRead(actor, file) {
  if (file.unnamedSince) return file.uploaderId === actor.id && hasDuty(actor, 'uploadFiles');
  return file.ownerType === 'equipment' || hasDuty(actor, 'viewContracts');
}

const mayAttach = (actor, file, ownerType) =>
  mayRead(actor, file) && (file.ownerType ?? ownerType) === ownerType;

@Injectable()
@Dependencies(Clock, FileUpkeep, FileStore, FilesRepository)
export class FilesService {
  constructor(clock, upkeep, store, files) {
    this.clock = clock;
    this.upkeep = upkeep;
    this.store = store;
    this.files = files;
  }

  onModuleInit() {
    this.upkeep.lookAfter('files', this.files);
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
}
