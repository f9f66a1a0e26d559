import { DrizzleQueryError } from 'drizzle-orm';
import { pino } from 'pino';

/** Injects the pino logger. Log a failure as `logger.error({ error }, 'What failed')`. */
export const LOGGER = Symbol('logger');

const SQL_DATA_EXCEPTION = /^22...$/;

/** Picks what is safe to log: a failed query carries its parameters, in its message too. */
function describeError(error) {
  if (!(error instanceof Error)) return error;
  const quotesData = error instanceof DrizzleQueryError || SQL_DATA_EXCEPTION.test(error.code);
  return {
    type: error.constructor.name,
    code: error.code,
    message: quotesData ? undefined : error.message,
    query: error.query,
    stack: error.stack?.replace(error.message, ''),
    cause: describeError(error.cause),
  };
}

export const createLogger = (destination) =>
  pino(
    { timestamp: pino.stdTimeFunctions.isoTime, serializers: { error: describeError } },
    destination,
  );

/**
 * One line a request. Headers, bodies and query strings can hold secrets, so none is logged.
 * pino-http would also create a child logger for every request, which nothing here uses.
 */
export const logRequests = (logger) => (request, response, next) => {
  const startTime = performance.now();
  // Read now, because a closed socket has no address.
  const req = { method: request.method, path: request.originalUrl.split('?')[0], ip: request.ip };

  response.on('close', () => {
    const res = { status: response.statusCode, userId: request.actor?.id };
    const responseTime = Math.round(performance.now() - startTime);
    const message = response.writableEnded ? 'request completed' : 'request aborted';
    logger.info({ req, res, responseTime }, message);
  });
  next();
};
