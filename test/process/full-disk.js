// Loaded into a server with --import. While the file that FULL_DISK names exists, the embedded
// database can grow none of its files whose path contains that file's text.
import fs from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';

const { openSync, writeSync } = fs;
const paths = new Map();

function wouldGrow(descriptor, end) {
  const { FULL_DISK } = process.env;
  const isAffected =
    fs.existsSync(FULL_DISK) && paths.get(descriptor)?.includes(fs.readFileSync(FULL_DISK, 'utf8'));
  return isAffected && end > fs.fstatSync(descriptor).size;
}

fs.openSync = (file, ...rest) => {
  const descriptor = openSync(file, ...rest);
  paths.set(descriptor, String(file));
  return descriptor;
};

fs.writeSync = (descriptor, ...rest) => {
  const [, , length, position] = rest;
  if (wouldGrow(descriptor, position + length)) {
    throw Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
  }
  return writeSync(descriptor, ...rest);
};

syncBuiltinESMExports();
