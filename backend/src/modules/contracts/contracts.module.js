import { Module } from '@nestjs/common';

import { AccountsModule } from '../accounts/accounts.module.js';
import { FilesModule } from '../files/files.module.js';
import { PushModule } from '../push/push.module.js';
import { ContractsController } from './controllers/contracts.controller.js';
import { ContractsRepository } from './repositories/contracts.repository.js';
import { ContractsService } from './services/contracts.service.js';

@Module({
  imports: [AccountsModule, FilesModule, PushModule],
  controllers: [ContractsController],
  providers: [ContractsRepository, ContractsService],
})
export class ContractsModule {}
