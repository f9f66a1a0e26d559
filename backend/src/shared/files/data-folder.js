import { closeSync, existsSync, openSync, statSync } from 'node:fs';
import { chmod, mkdir } from 'node:fs/promises';
import path from 'node:path';

import { tryLock } from 'fs-native-extensions';

import { OperatorError } from '../config/operator-error.js';
import { isDiskFull } from '../errors.js';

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

export const EMBEDDED_DATABASE = 'database';

export const embeddedDatabaseIn = (folder) => path.join(folder, EMBEDDED_DATABASE);

/** Root could open anyone's database, but would leave files that its owner cannot. */
function requireOwner(folder) {
  const database = embeddedDatabaseIn(folder);
  if (!existsSync(database) || statSync(database).uid === process.getuid()) return;
  throw new OperatorError(`The data in ${folder} belongs to another user. Run this as that user.`);
}

/** For commands that would otherwise make a new, empty installation when run in the wrong place. */
export function requireInstallation({ dataDir, databaseUrl }) {
  requireOwner(dataDir);
  if (databaseUrl || existsSync(embeddedDatabaseIn(dataDir))) return;
  throw new OperatorError(
    `No Lanetend data can be read in ${dataDir}. Check LANETEND_DATA_DIR, and run this as its owner.`,
  );
}

/** Makes the folder if need be, and closes it to everyone but its owner. */
export async function prepareDataFolder(folder) {
  requireOwner(folder);
  try {
    await mkdir(folder, { recursive: true });
    await chmod(folder, PRIVATE_FOLDER);
  } catch (error) {
    if (isDiskFull(error)) throw error;
    throw new OperatorError(
      `Cannot use ${folder} as the data folder (${error.code}). Check LANETEND_DATA_DIR.`,
    );
  }
}

/** The function that unlocks, or null if the lock is held. It ends with the process at the latest. */
export function takeLock(file) {
  const descriptor = openSync(file, 'a', PRIVATE_FILE);
  const unlock = () => closeSync(descriptor);
  if (tryLock(descriptor)) return unlock;
  unlock();
  return null;
}

export function lockDataFolder(folder) {
  const unlock = takeLock(path.join(folder, 'lock'));
  if (!unlock) throw new DataFolderInUse(folder);
  return unlock;
}
