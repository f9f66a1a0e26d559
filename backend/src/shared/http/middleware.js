import compression from 'compression';
import helmet from 'helmet';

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
