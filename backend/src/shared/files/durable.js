import { open, readdir, rename } from 'node:fs/promises';
import path from 'node:path';

/** Waits until a file's bytes, or a folder's list of names, are on the disk. */
export async function syncPath(target) {
  const handle = await open(target);
  await handle.sync().finally(() => handle.close());
}

export async function syncTree(folder) {
  for (const name of ['.', ...(await readdir(folder, { recursive: true }))]) {
    await syncPath(path.join(folder, name));
  }
}

/** Gives something that is already on the disk its final name, so that it appears whole or not at all. */
export async function moveIntoPlace(draft, target) {
  await rename(draft, target);
  await syncPath(path.dirname(target));
}
