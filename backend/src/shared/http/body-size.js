import { KB, MB, Refusal } from '@lanetend/rules';

export const tooLarge = (bytes) =>
  new Refusal('too_large', {
    values: { limit: bytes < MB ? `${bytes / KB} KB` : `${bytes / MB} MB` },
  });

/**
 * Resolves once the request's body is known to exceed `maxBytes`, and never otherwise. Express's
 * parsers and Multer report an oversized body too, but only after all of it has arrived.
 */
export function waitUntilOversized(request, maxBytes) {
  return new Promise((resolve) => {
    if (Number(request.get('Content-Length')) > maxBytes) resolve();

    let receivedBytes = 0;
    function countChunk(chunk) {
      receivedBytes += chunk.length;
      if (receivedBytes > maxBytes) resolve();
    }
    // A `data` listener starts the stream, so it is added only once the body's parser has done so.
    request.once('resume', () => request.on('data', countChunk));
  });
}

/** Runs the middleware `parser`. Resolves to its error, if any, or early to a `too_large` refusal. */
export function runBodyParser(parser, request, response, maxBytes) {
  return Promise.race([
    waitUntilOversized(request, maxBytes).then(() => tooLarge(maxBytes)),
    new Promise((resolve) => parser(request, response, resolve)),
  ]);
}
