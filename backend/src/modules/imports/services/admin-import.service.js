import { Dependencies, Injectable } from '@nestjs/common';

import { requireDuty } from '../../../shared/access.js';
import { Notices } from '../../../shared/db/notices.js';
import { writeTemplate } from '../sheets/sheet-jobs.js';
import { ImportService } from './import.service.js';

const PROGRESS = 'import progress';

/** Import from the app. Progress goes to every process, since any of them may be asked for it. */
@Injectable()
@Dependencies(Notices, ImportService)
export class AdminImportService {
  #progressByUser = new Map();

  constructor(notices, imports) {
    this.notices = notices;
    this.imports = imports;
  }

  onModuleInit() {
    this.notices.subscribe(PROGRESS, ({ userId, progress }) =>
      this.#progressByUser.set(userId, progress),
    );
  }

  async run(actor, job) {
    requireDuty(actor, 'administer');
    const onProgress = (progress) => this.notices.publish(PROGRESS, { userId: actor.id, progress });
    // A failure to clear the progress must not cost the reply, which has the passwords.
    return this.imports
      .run({ ...job, actor, onProgress })
      .finally(() => Promise.allSettled([onProgress(null)]));
  }

  progressOf(actor) {
    requireDuty(actor, 'administer');
    return this.#progressByUser.get(actor.id) ?? { stage: null };
  }

  template(actor, kind, locale) {
    requireDuty(actor, 'administer');
    return writeTemplate({ kind, locale });
  }
}
