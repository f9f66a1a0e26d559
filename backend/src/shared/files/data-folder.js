import { closeSync, existsSync, openSync } from 'node:fs';
import { chmod, mkdir } from 'node:fs/promises';
import path from 'node:path';

import { tryLock } from 'fs-native-extensions';

import { OperatorError } from '../config/operator-error.js';

export const PRIVATE_FOLDER = 0o700;
export const PRIVATE_FILE = 0o600;

export class DataFolderInUse extends OperatorError {
  constructor(folder) {
    super(
      `The data folder ${folder} is already in use by another Lanetend process. ` +
        'Stop that one, or set LANETEND_DATA_DIR.',
    );
  }
}

export const embeddedDatabaseIn = (folder) => path.join(folder, 'database');

/** For commands that would otherwise make a new, empty installation when run in the wrong place. */
export function requireInstallation({ dataDir, databaseUrl }) {
  if (databaseUrl || existsSync(embeddedDatabaseIn(dataDir))) return;
  throw new OperatorError(
    `No Lanetend data can be read in ${dataDir}. Check LANETEND_DATA_DIR, and run this as its owner.`,
  );
}

/** Makes the folder if need be, and closes it to everyone but its owner. */
export async function prepareDataFolder(folder) {
  try {
    await mkdir(folder, { recursive: true });
    await chmod(folder, PRIVATE_FOLDER);
  } catch (error) {
    throw new OperatorError(
      `Cannot use ${folder} as the data folder (${error.code}). Check LANETEND_DATA_DIR.`,
    );
  }
}

/** Returns the function that unlocks. The system unlocks too, however the process ends. */
export function lockDataFolder(folder) {
  const descriptor = openSync(path.join(folder, 'lock'), 'a', PRIVATE_FILE);
  const unlock = () => closeSync(descriptor);
  if (tryLock(descriptor)) return unlock;
  unlock();
  throw new DataFolderInUse(folder);
}
