import { Module } from '@nestjs/common';

import { AccountsModule } from '../accounts/accounts.module.js';
import { AdminPropertiesController } from './controllers/admin-properties.controller.js';
import { AdminUsersController } from './controllers/admin-users.controller.js';
import { AdminPropertiesService } from './services/admin-properties.service.js';
import { AdminUsersService } from './services/admin-users.service.js';

@Module({
  imports: [AccountsModule],
  controllers: [AdminPropertiesController, AdminUsersController],
  providers: [AdminPropertiesService, AdminUsersService],
})
export class AdminModule {}
