import { readFileSync } from 'node:fs';
import path from 'node:path';

/** The path of something that ships in the package. */
export const packagePath = (relative) => path.join(import.meta.dirname, '../../../..', relative);

export const VERSION = JSON.parse(readFileSync(packagePath('package.json'), 'utf8')).version;
