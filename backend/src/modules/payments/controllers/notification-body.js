import { LIMITS } from '@lanetend/rules';
import express from 'express';

/**
 * Reads the bank's notification as bytes, whatever its content type, so it goes before the JSON
 * parser. One that is too large or broken off has no body, and gets `fail` like any bad one.
 */
export const readNotificationBody = () => [
  express.raw({ type: () => true, limit: LIMITS.bankMessageBytes }),
  (_error, _request, _response, next) => next(),
];
