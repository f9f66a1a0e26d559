import { LIMITS, Refusal } from '@lanetend/rules';
import { Catch, HttpException, HttpStatus } from '@nestjs/common';

import { refusalIn } from '../errors.js';
import { localeOf } from './decorators.js';
import { tooLarge } from './body-size.js';

function asRefusal(error, request) {
  const refusal = refusalIn(error);
  if (refusal) return refusal;

  const status = error instanceof HttpException ? error.getStatus() : 500;
  if (status === HttpStatus.NOT_FOUND) return new Refusal('not_found');
  if (status === HttpStatus.PAYLOAD_TOO_LARGE) {
    return tooLarge(request.uploadLimit ?? LIMITS.jsonBytes);
  }
  // An upload that its sender broke off is no fault of the server's.
  if (status >= 500 && !request.readableAborted) return new Refusal('internal');
  // The reader of multipart forms says which field it stopped at.
  return Refusal.ofField(error.cause?.field ?? 'request', 'malformed');
}

/** Answers every error in the API's one format, in the caller's language. */
@Catch()
export class RefusalFilter {
  constructor(logger) {
    this.logger = logger;
  }

  catch(error, host) {
    const request = host.switchToHttp().getRequest();
    const response = host.switchToHttp().getResponse();
    const refusal = asRefusal(error, request);

    if (refusal.status >= 500) this.logger.error({ error }, 'A request failed');
    if (response.headersSent) {
      response.destroy();
      return;
    }
    if (refusal.code === 'too_many') response.set('Retry-After', refusal.values.seconds);
    response
      .status(refusal.status)
      .set({ 'Content-Type': 'application/json', 'Cache-Control': 'no-store' })
      .json(refusal.toBody(localeOf(request)));
  }
}
