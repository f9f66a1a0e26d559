import { Dependencies, Injectable } from '@nestjs/common';

import { Operations } from '../../../shared/operations.js';
import { ImportService } from './import.service.js';

/** Fewer rows are saved before anyone wonders. */
const MANY_ROWS = 1000;

/** Import from the command line, which acts for nobody and reaches every property. */
@Injectable()
@Dependencies(Operations, ImportService)
export class ImportOperations {
  constructor(operations, imports) {
    this.operations = operations;
    this.imports = imports;
  }

  onModuleInit() {
    this.operations.add('import', ({ file, ...job }, { progress, signal }) => {
      function onProgress({ stage, done, total }) {
        if (stage === 'passwords') progress(`Made ${done} of ${total} passwords`);
        else if (total >= MANY_ROWS) progress(`Checking and saving ${total} rows`);
      }
      return this.imports.run({ ...job, bytes: Buffer.from(file, 'base64'), onProgress, signal });
    });
  }
}
