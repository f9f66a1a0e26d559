import { createHash } from 'node:crypto';
import { on } from 'node:events';
import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';

import { Header } from 'tar/header';
import { Parser } from 'tar/parse';

// An archive is a plain tar file. Its last entry, the seal, is the SHA-256 of every byte before it.
// That holds for every format version, so that a newer backup is never taken for a damaged one.

const BLOCK = 512;
const DIGEST_LENGTH = 64;
/** The digest's block, and the two empty ones that end a tar file. */
const SEAL_LENGTH = 3 * BLOCK;
const IN_LARGE_STEPS = { highWaterMark: 1024 * 1024 };

function headerOf(name, size) {
  const header = new Header({ path: name, size, type: 'File', mode: 0o600, mtime: new Date() });
  header.encode();
  return header.block;
}

const sealOf = (hash) => Buffer.concat([Buffer.from(hash.digest('hex'))], SEAL_LENGTH);

/** The bytes of an archive of `entries`, which are `{ name, bytes }`. */
export async function* pack(entries) {
  const hash = createHash('sha256');
  for await (const { name, bytes } of entries) {
    const length = BLOCK + Math.ceil(bytes.length / BLOCK) * BLOCK;
    const blocks = Buffer.concat([headerOf(name, bytes.length), bytes], length);
    hash.update(blocks);
    yield blocks;
  }
  const header = headerOf('seal.sha256', DIGEST_LENGTH);
  yield Buffer.concat([header, sealOf(hash.update(header))]);
}

export async function isIntact(file) {
  const sealStart = (await stat(file)).size - SEAL_LENGTH;
  if (sealStart < BLOCK) return false;
  const hash = createHash('sha256');
  for await (const bytes of createReadStream(file, { ...IN_LARGE_STEPS, end: sealStart - 1 })) {
    hash.update(bytes);
  }
  return sealOf(hash).equals(await buffer(createReadStream(file, { start: sealStart })));
}

/** An archive's entries, one in memory at a time. */
export async function* unpack(file) {
  const parser = new Parser({ strict: true });
  const entries = on(parser, 'entry', { close: ['end'] });
  const source = createReadStream(file, IN_LARGE_STEPS);
  source.on('error', (error) => parser.abort(error)).pipe(parser);
  try {
    for await (const [entry] of entries) yield { name: entry.path, bytes: await entry.concat() };
  } finally {
    source.unpipe().destroy();
  }
}
