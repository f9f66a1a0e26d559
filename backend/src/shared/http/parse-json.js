import { LIMITS } from '@lanetend/rules';
import { HttpStatus } from '@nestjs/common';
import express from 'express';

import { tooLarge } from './uploads.js';

const parseBody = express.json({ type: () => true, limit: LIMITS.jsonBytes });

/** Calls `onExcess`, perhaps repeatedly, once the body is known to exceed `LIMITS.jsonBytes`. */
function watchBodySize(request, onExcess) {
  if (request.get('Content-Length') > LIMITS.jsonBytes) onExcess();
  let receivedBytes = 0;
  request.on('data', (chunk) => {
    receivedBytes += chunk.length;
    if (receivedBytes > LIMITS.jsonBytes) onExcess();
  });
}

/** Unreadable JSON becomes a body that no schema takes, so that the sign-in is checked first. */
export async function parseJson(request, response, next) {
  // The bank's notification has been read already.
  if (request.readableEnded || !request.is('json')) return next();

  const error = await new Promise((resolve) => {
    parseBody(request, response, resolve);
    // The parser reports an oversized body too, but only after all of it has arrived.
    watchBodySize(request, () => resolve(tooLarge(LIMITS.jsonBytes)));
  });
  if (error?.status === HttpStatus.PAYLOAD_TOO_LARGE) return next(error);
  if (error) request.body = null;
  return next();
}
