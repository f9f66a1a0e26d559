import { Module } from '@nestjs/common';

import { AccountsModule } from '../accounts/accounts.module.js';
import { InstallationRepository } from '../accounts/repositories/installation.repository.js';
import { ImportsController } from './controllers/imports.controller.js';
import { BulkRepository } from './repositories/bulk.repository.js';
import { AdminImportService } from './services/admin-import.service.js';
import { EquipmentImporter } from './services/equipment.importer.js';
import { ImportOperations } from './services/import-operations.js';
import { ImportService } from './services/import.service.js';
import { PasswordIssuer } from './services/password-issuer.js';
import { PropertiesImporter } from './services/properties.importer.js';
import { StaffImporter } from './services/staff.importer.js';

@Module({
  imports: [AccountsModule],
  controllers: [ImportsController],
  providers: [
    AdminImportService,
    BulkRepository,
    EquipmentImporter,
    ImportOperations,
    ImportService,
    InstallationRepository,
    PasswordIssuer,
    PropertiesImporter,
    StaffImporter,
  ],
})
export class ImportsModule {}
