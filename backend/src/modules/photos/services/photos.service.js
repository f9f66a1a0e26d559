import { Refusal } from '@lanetend/rules';
import { Dependencies, Injectable } from '@nestjs/common';

import { found, narrowScope } from '../../../shared/access.js';
import { digestOf } from '../../../shared/digest.js';
import { FileStore } from '../../../shared/files/file-store.js';
import { FileUpkeep } from '../../../shared/files/file-upkeep.js';
import { imageMime, thumbnailOf } from '../../../shared/files/images.js';
import { Clock } from '../../../shared/time/clock.js';
import { toPhotoReply } from '../dto/photos.dto.js';
import { PhotosRepository } from '../repositories/photos.repository.js';

@Injectable()
@Dependencies(Clock, FileUpkeep, FileStore, PhotosRepository)
export class PhotosService {
  constructor(clock, upkeep, store, photos) {
    this.clock = clock;
    this.upkeep = upkeep;
    this.store = store;
    this.photos = photos;
  }

  onModuleInit() {
    this.upkeep.lookAfter('photos', this.photos);
  }

  async upload(actor, { id, propertyId, takenAt }, bytes) {
    const mime = await imageMime(bytes);
    const thumbnail = mime && (await thumbnailOf(bytes));
    if (!thumbnail) throw Refusal.ofField('file', 'not_image');
    narrowScope(actor, propertyId);

    const [fileKey, thumbnailKey] = await Promise.all(
      [bytes, thumbnail].map((content) => this.store.store('photos', content)),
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

    if (photo?.fileKey === fileKey) await this.store.confirm(fileKey, thumbnailKey);
    else await this.store.remove(fileKey, thumbnailKey);
    if (!photo) throw new Refusal('id_reused');
    return toPhotoReply(photo);
  }

  async original(actor, id) {
    const { fileKey, mime } = found(await this.photos.find(actor, id));
    return { path: this.store.pathOf(fileKey), mime };
  }

  async thumbnail(actor, id) {
    const { thumbnailKey } = found(await this.photos.find(actor, id));
    return { path: this.store.pathOf(thumbnailKey), mime: 'image/jpeg' };
  }

  /**
   * Lets a record name photos, inside its transaction, and returns them. Each must have been
   * uploaded for the property, by the author unless it is among `lentIds`. `naming` is
   * `{ authorId, propertyId, ownerType, ownerId, lentIds? }`.
   */
  async name(ids, naming) {
    if (!ids?.length) return [];
    const named = await this.photos.name(ids, naming);
    if (named.length < ids.length) throw new Refusal('photo_missing');
    return ids.map((id) => toPhotoReply(named.find((photo) => photo.id === id)));
  }
}
