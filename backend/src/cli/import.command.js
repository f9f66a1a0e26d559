import { createReadStream, existsSync } from 'node:fs';
import { open, rm } from 'node:fs/promises';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';

import { IMPORT_KINDS, LIMITS, LOCALES, MB } from '@lanetend/rules';
import { Argument, Command, Option } from 'commander';

import { OperatorError } from '../shared/config/operator-error.js';
import { readSettings } from '../shared/config/settings.js';
import { embeddedDatabaseIn } from '../shared/files/data-folder.js';
import { passwordTable, refusalText, summaryOf } from './import-report.js';
import { OperationRefused, runOperation, showProgress } from './run-operation.js';

const kindArgument = () => new Argument('<kind>').choices(IMPORT_KINDS);

/** Reads one byte past the limit and no further, so that a huge file is refused at once. */
async function readSheet(file) {
  const bytes = await buffer(createReadStream(file, { end: LIMITS.importBytes })).catch(
    ({ code }) => {
      throw new OperatorError(`Cannot read ${file} (${code}).`);
    },
  );
  if (bytes.length <= LIMITS.importBytes) return bytes;
  throw new OperatorError(
    `${file} is over ${LIMITS.importBytes / MB} MB. Split it into smaller files.`,
  );
}

/** The file is made first, so that no work is done whose result could not be kept. */
async function writeNewFile(name, makeBytes) {
  const file = path.resolve(name);
  const handle = await open(file, 'wx', 0o600).catch(({ code }) => {
    throw new OperatorError(
      code === 'EEXIST' ? `${file} already exists.` : `Cannot write ${file} (${code}).`,
    );
  });
  let bytes;
  try {
    bytes = await makeBytes();
    if (bytes) await handle.writeFile(bytes);
  } finally {
    await handle.close();
    if (!bytes) await rm(file);
  }
  if (bytes) console.log(`Saved ${file}`);
}

async function importSheet(kind, file, { passwords: passwordFile, renewPasswords }) {
  const settings = readSettings(process.env);
  const input = {
    kind,
    renewPasswords,
    locale: 'en',
    file: (await readSheet(file)).toString('base64'),
  };
  if (!settings.databaseUrl && !existsSync(embeddedDatabaseIn(settings.dataDir))) {
    showProgress(`Starting a new installation in ${settings.dataDir}`);
  }

  async function run() {
    const result = await runOperation(settings, 'import', input).catch((error) => {
      throw error instanceof OperationRefused ? new OperatorError(refusalText(error.body)) : error;
    });
    console.log(summaryOf(result));
    return result;
  }

  if (passwordFile) {
    await writeNewFile(passwordFile, async () => {
      const { passwordWorkbook } = await run();
      return passwordWorkbook && Buffer.from(passwordWorkbook, 'base64');
    });
  } else {
    const { passwords } = await run();
    if (passwords.length > 0) console.log(passwordTable(passwords));
  }
}

export const importCommand = new Command('import')
  .description('add and update records from an xlsx or CSV file: all of its rows, or none')
  .addArgument(kindArgument())
  .argument('<file>')
  .option(
    '--passwords <file>',
    'save one-time passwords in a new xlsx file instead of printing them',
  )
  .option('--renew-passwords', 'also give one to listed staff who have not yet chosen a password')
  .action(importSheet);

export const templateCommand = new Command('template')
  .description('save an empty xlsx file to fill in and import')
  .addArgument(kindArgument())
  .argument('<file>')
  .addOption(
    new Option('--language <language>', 'language of the headings')
      .choices(LOCALES)
      .default(LOCALES[0]),
  )
  .action(async (kind, file, { language }) => {
    const { writeTemplate } = await import('../modules/imports/sheets/workbooks.js');
    await writeNewFile(file, () => writeTemplate({ kind, locale: language }));
  });
