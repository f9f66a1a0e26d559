import { Module } from '@nestjs/common';

import { PhotosController } from './controllers/photos.controller.js';
import { PhotosRepository } from './repositories/photos.repository.js';
import { PhotosService } from './services/photos.service.js';

@Module({
  controllers: [PhotosController],
  providers: [PhotosRepository, PhotosService],
  exports: [PhotosService],
})
export class PhotosModule {}
