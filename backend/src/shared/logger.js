import { DrizzleQueryError } from 'drizzle-orm';
import { pino } from 'pino';
import { pinoHttp } from 'pino-http';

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

/** One line a request. Headers, bodies and query strings can hold secrets, so none is logged. */
export const logRequests = (logger) =>
  pinoHttp({
    logger,
    wrapSerializers: false,
    serializers: {
      req: ({ method, originalUrl, ip }) => ({ method, path: originalUrl.split('?')[0], ip }),
      res: ({ statusCode, req }) => ({ status: statusCode, userId: req.actor?.id }),
      err: () => undefined,
    },
  });
