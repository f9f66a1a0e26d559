import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import path from 'node:path';

// A key is a stored file's path within the data folder, such as `photos/3f/3f2a…`.
const PARTS = [/^[a-z]+$/, /^[0-9a-f]{2}$/, /^[0-9a-f-]{36}$/];

export function newFileKey(area) {
  const name = randomUUID();
  return `${area}/${name.slice(0, 2)}/${name}`;
}

export function isFileKey(text) {
  const parts = text.split('/');
  return parts.length === PARTS.length && parts.every((part, index) => PARTS[index].test(part));
}

/** The keys of every area, read one folder at a time. */
export async function* fileKeysIn(root, parents = []) {
  const isLastPart = parents.length === PARTS.length - 1;
  for (const entry of await readdir(path.join(root, ...parents), { withFileTypes: true })) {
    if (!PARTS[parents.length].test(entry.name)) continue;
    const parts = [...parents, entry.name];
    if (isLastPart) yield parts.join('/');
    else if (!entry.isFile()) yield* fileKeysIn(root, parts);
  }
}
