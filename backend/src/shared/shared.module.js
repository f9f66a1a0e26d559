import { Module } from '@nestjs/common';

import { Settings } from './config/settings.js';
import { Database } from './db/database.js';
import { Notices } from './db/notices.js';
import { DatabaseUpkeep } from './db/upkeep.js';
import { FileStore } from './files/file-store.js';
import { FileUpkeep } from './files/file-upkeep.js';
import { UploadSizeGuard } from './http/uploads.js';
import { LOGGER } from './logger.js';
import { Operations } from './operations.js';
import { PasswordHasher } from './password-hasher.js';
import { WriteReceipts } from './receipts/write-receipts.js';
import { Clock } from './time/clock.js';
import { TimedJobs } from './time/timed-jobs.js';

/** What every module may inject without importing anything. */
@Module({})
export class SharedModule {
  /** Each of `overrides` is a Nest provider that takes the place of the one with its token. */
  static register({ settings, database, logger, overrides = [] }) {
    const providers = [
      { provide: Settings, useValue: settings },
      { provide: Database, useValue: database },
      { provide: LOGGER, useValue: logger },
      Clock,
      DatabaseUpkeep,
      FileStore,
      FileUpkeep,
      Notices,
      Operations,
      PasswordHasher,
      TimedJobs,
      UploadSizeGuard,
      WriteReceipts,
      ...overrides,
    ];
    return { module: SharedModule, global: true, providers, exports: providers };
  }
}
