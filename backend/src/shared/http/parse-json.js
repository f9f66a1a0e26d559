import { LIMITS } from '@lanetend/rules';
import { HttpStatus } from '@nestjs/common';
import express from 'express';

import { runBodyParser } from './body-size.js';

const parseBody = express.json({ type: () => true, limit: LIMITS.jsonBytes });

/** Unreadable JSON becomes a body that no schema takes, so that the sign-in is checked first. */
export async function parseJson(request, response, next) {
  if (response.locals.isBodyParsed || !request.is('json')) return next();

  const error = await runBodyParser(parseBody, request, response, LIMITS.jsonBytes);
  if (error?.status === HttpStatus.PAYLOAD_TOO_LARGE) return next(error);
  if (error) request.body = null;
  return next();
}
