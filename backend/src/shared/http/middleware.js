import { LIMITS } from '@lanetend/rules';
import { HttpStatus } from '@nestjs/common';
import compression from 'compression';
import express from 'express';
import helmet from 'helmet';

import { tooLarge } from './uploads.js';

const OWN_OR_LOCAL = ["'self'", 'blob:', 'data:'];

export const securityHeaders = () =>
  helmet({
    contentSecurityPolicy: {
      directives: {
        connectSrc: OWN_OR_LOCAL,
        fontSrc: OWN_OR_LOCAL,
        imgSrc: OWN_OR_LOCAL,
        styleSrc: ["'self'", "'unsafe-inline'"],
        // It would break the app on an office's plain HTTP.
        upgradeInsecureRequests: null,
      },
    },
    strictTransportSecurity: { includeSubDomains: false },
  });

const isEventStream = (response) => response.get('Content-Type')?.startsWith('text/event-stream');

/** A compressor would hold a stream's events back until its buffer filled. */
export const compressReplies = () =>
  compression({
    filter: (request, response) =>
      !isEventStream(response) && compression.filter(request, response),
  });

export function neverCache(_request, response, next) {
  response.setHeader('Cache-Control', 'no-store');
  next();
}

/** The parser would refuse it too, but only after all of it had arrived. */
function refuseAnnouncedExcess(request, _response, next) {
  const isTooLarge = request.get('Content-Length') > LIMITS.jsonBytes && request.is('json');
  next(isTooLarge && !request.complete ? tooLarge(LIMITS.jsonBytes) : undefined);
}

/** Unreadable JSON becomes a body that no schema takes, so that the sign-in is checked first. */
export const parseJson = () => [
  refuseAnnouncedExcess,
  express.json({ limit: LIMITS.jsonBytes }),
  (error, request, _response, next) => {
    if (error.status === HttpStatus.PAYLOAD_TOO_LARGE) return next(error);
    request.body = null;
    return next();
  },
];
