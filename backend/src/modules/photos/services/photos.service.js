import { HOUR, PERIODS, Refusal } from '@lanetend/rules';
import { Dependencies, Injectable } from '@nestjs/common';

import { found, narrowScope } from '../../../shared/access.js';
import { digestOf } from '../../../shared/digest.js';
import { FileStore } from '../../../shared/files/file-store.js';
import { imageMime, thumbnailOf } from '../../../shared/files/images.js';
import { Clock } from '../../../shared/time/clock.js';
import { TimedJobs } from '../../../shared/time/timed-jobs.js';
import { toPhotoReply } from '../dto/photos.dto.js';
import { PhotosRepository } from '../repositories/photos.repository.js';

const REMOVED_AT_ONCE = 200;

@Injectable()
@Dependencies(Clock, TimedJobs, FileStore, PhotosRepository)
export class PhotosService {
  constructor(clock, jobs, files, photos) {
    this.clock = clock;
    this.jobs = jobs;
    this.files = files;
    this.photos = photos;
  }

  onModuleInit() {
    this.jobs.add({ name: 'remove unnamed photos', every: HOUR, run: () => this.#removeUnnamed() });
    this.files.sweepRegularly('photos', (keys) => this.photos.keysInUse(keys));
  }

  async upload(actor, { id, propertyId, takenAt }, bytes) {
    const mime = await imageMime(bytes);
    const thumbnail = mime && (await thumbnailOf(bytes));
    if (!thumbnail) throw Refusal.ofField('file', 'not_image');
    narrowScope(actor, propertyId);

    const [fileKey, thumbnailKey] = await Promise.all(
      [bytes, thumbnail].map((content) => this.files.store('photos', content)),
    );
    const photo = await this.photos.addOrRenew({
      id,
      propertyId,
      uploaderId: actor.id,
      mime,
      digest: digestOf(bytes),
      fileKey,
      thumbnailKey,
      takenAt,
      uploadedAt: this.clock.instant(),
    });

    if (photo?.fileKey === fileKey) await this.files.confirm(fileKey, thumbnailKey);
    else await this.files.remove(fileKey, thumbnailKey);
    if (!photo) throw new Refusal('id_reused');
    return toPhotoReply(photo);
  }

  async original(actor, id) {
    const { fileKey, mime } = found(await this.photos.find(actor, id));
    return { path: this.files.pathOf(fileKey), mime };
  }

  async thumbnail(actor, id) {
    const { thumbnailKey } = found(await this.photos.find(actor, id));
    return { path: this.files.pathOf(thumbnailKey), mime: 'image/jpeg' };
  }

  /**
   * Lets a record name photos, inside its transaction, and returns them. Each must have been
   * uploaded for the property, by the author unless it is among `lentIds`.
   */
  async name(ids, { authorId, propertyId, ownerType, ownerId, lentIds = [] }) {
    if (!ids?.length) return [];
    const named = await this.photos.name(ids, {
      authorId,
      propertyId,
      ownerType,
      ownerId,
      lentIds,
    });
    if (named.length < ids.length) throw new Refusal('photo_missing');
    return ids.map((id) => toPhotoReply(named.find((photo) => photo.id === id)));
  }

  async #removeUnnamed() {
    const uploadedBefore = this.clock.instant(-PERIODS.unnamedPhoto);
    let removed;
    do {
      removed = await this.photos.removeUnnamed(uploadedBefore, REMOVED_AT_ONCE);
      for (const photo of removed) await this.files.remove(photo.fileKey, photo.thumbnailKey);
    } while (removed.length === REMOVED_AT_ONCE);
  }
}
