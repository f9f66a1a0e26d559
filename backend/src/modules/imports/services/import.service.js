import { Dependencies, Injectable } from '@nestjs/common';
import pLimit from 'p-limit';

import { Database } from '../../../shared/db/database.js';
import { InstallationRepository } from '../../accounts/repositories/installation.repository.js';
import { readRecords } from '../sheets/sheet-jobs.js';
import { EquipmentImporter } from './equipment.importer.js';
import { PasswordIssuer } from './password-issuer.js';
import { PropertiesImporter } from './properties.importer.js';
import { rowRefusal } from './row-refusal.js';
import { StaffImporter } from './staff.importer.js';

/** Imports all of a file's rows or none. Callers check who is asking. */
@Injectable()
@Dependencies(
  Database,
  InstallationRepository,
  PasswordIssuer,
  PropertiesImporter,
  StaffImporter,
  EquipmentImporter,
)
export class ImportService {
  /** Reading a full workbook takes hundreds of megabytes. */
  #oneAtATime = pLimit(1);

  constructor(database, installation, issuer, properties, staff, equipment) {
    this.database = database;
    this.installation = installation;
    this.issuer = issuer;
    this.importers = { properties, staff, equipment };
  }

  /** `job` is `{ kind, bytes, locale, actor?, renewPasswords?, onProgress, signal }`. */
  run(job) {
    return this.#oneAtATime(() => this.#run(job));
  }

  async #run(job) {
    const { kind, bytes, locale, actor, onProgress, signal } = job;
    const importer = this.importers[kind];
    const sheet = await readRecords({ bytes, kind, locale }, signal);

    async function planOrRefuse() {
      const plan = await importer.plan(sheet.records, job);
      const problems = [...sheet.problems, ...plan.problems];
      if (problems.length > 0) throw rowRefusal(problems, sheet.headings, locale);
      return plan;
    }

    // Hashing is too slow for a transaction, so it follows a plan that is made again under the lock.
    const newcomers = importer.issuesPasswords ? (await planOrRefuse()).passwordsFor : [];
    const { passwords, workbook, hashes } = await this.issuer.issue(newcomers, job);

    await onProgress({ stage: 'saving', total: sheet.records.length });
    const { added, updated, unchanged } = await this.database.transaction(async () => {
      await this.installation.lock();
      const plan = await planOrRefuse();
      await importer.save(plan, { actor, hashes });
      // Nobody would see the passwords.
      signal.throwIfAborted();
      return plan;
    });

    return {
      added: added.length,
      updated: updated.length,
      unchanged,
      ignoredColumns: sheet.ignoredColumns,
      passwords,
      passwordWorkbook: workbook && Buffer.from(workbook).toString('base64'),
    };
  }
}
