import { LIMITS } from '@lanetend/rules';
import { Bind, Body, Controller, Dependencies, Get, Post, Res } from '@nestjs/common';

import { Actor, PathId } from '../../../shared/http/decorators.js';
import { Documented } from '../../../shared/http/openapi.js';
import { sendStoredFile } from '../../../shared/http/send-stored-file.js';
import { Upload, UploadedBytes } from '../../../shared/http/uploads.js';
import { photoReply, photoUpload } from '../dto/photos.dto.js';
import { PhotosService } from '../services/photos.service.js';

@Controller('photos')
@Dependencies(PhotosService)
export class PhotosController {
  constructor(photos) {
    this.photos = photos;
  }

  @Post()
  @Upload(LIMITS.photoBytes)
  @Documented('Upload a JPEG, PNG or WebP photo; safe to repeat', photoReply)
  @Bind(Actor(), Body({ schema: photoUpload }), UploadedBytes())
  upload(actor, input, bytes) {
    return this.photos.upload(actor, input, bytes);
  }

  @Get(':id')
  @Documented('Read a photo as it was uploaded', 'image/*')
  @Bind(Actor(), PathId(), Res())
  async original(actor, id, response) {
    await sendStoredFile(response, await this.photos.original(actor, id));
  }

  @Get(':id/thumbnail')
  @Documented('Read a small upright copy of a photo', 'image/jpeg')
  @Bind(Actor(), PathId(), Res())
  async thumbnail(actor, id, response) {
    await sendStoredFile(response, await this.photos.thumbnail(actor, id));
  }
}
