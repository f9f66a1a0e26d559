import { Module } from '@nestjs/common';

import { FilesController } from './controllers/files.controller.js';
import { FilesRepository } from './repositories/files.repository.js';
import { FilesService } from './services/files.service.js';

@Module({
  controllers: [FilesController],
  providers: [FilesRepository, FilesService],
  exports: [FilesService],
})
export class FilesModule {}
