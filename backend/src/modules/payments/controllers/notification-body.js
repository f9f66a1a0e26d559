import { LIMITS } from '@lanetend/rules';
import express from 'express';

import { runBodyParser } from '../../../shared/http/body-size.js';

const parseBytes = express.raw({ type: () => true, limit: LIMITS.bankMessageBytes });

/**
 * Reads the bank's notification as bytes, whatever its content type, so it goes before the JSON
 * parser. One that is too large or broken off has no body, and gets `fail` like any bad one.
 */
export async function readNotificationBody(request, response, next) {
  await runBodyParser(parseBytes, request, response, LIMITS.bankMessageBytes);
  response.locals.isBodyParsed = true;
  next();
}
