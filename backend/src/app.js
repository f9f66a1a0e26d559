import { SECOND } from '@lanetend/rules';
import { NestFactory } from '@nestjs/core';

import { AppModule } from './app.module.js';
import { SignInGuard } from './modules/accounts/controllers/sign-in.guard.js';
import { NOTIFY_PATH } from './modules/payments/bank/bank-gateway.js';
import { readNotificationBody } from './modules/payments/controllers/notification-body.js';
import { InputPipe } from './shared/http/input.pipe.js';
import { compressReplies, neverCache, securityHeaders } from './shared/http/middleware.js';
import { serveOpenApi } from './shared/http/openapi.js';
import { parseJson } from './shared/http/parse-json.js';
import { RefusalFilter } from './shared/http/refusal.filter.js';
import { UploadSizeGuard } from './shared/http/uploads.js';
import { serveViewer } from './shared/http/viewer.js';
import { serveWebApp } from './shared/http/web-app.js';
import { logRequests } from './shared/logger.js';

/** The whole server, not yet listening. */
export async function createApp({ settings, database, logger, overrides }) {
  const app = await NestFactory.create(
    AppModule.register({ settings, database, logger, overrides }),
    {
      abortOnError: false,
      bodyParser: false,
      logger: false,
      // `/orders/report` wins over `/orders/:id`, whichever module declares it.
      routeResolutionStrategy: 'specificity',
    },
  );

  app.set('trust proxy', settings.trustProxy);
  app.set('etag', false);
  app.use(securityHeaders(), compressReplies());
  app.use(NOTIFY_PATH, readNotificationBody);
  app.use('/api', logRequests(logger), neverCache, parseJson);
  app.use('/viewer', serveViewer());
  app.use(serveWebApp());

  app.setGlobalPrefix('api');
  app.useGlobalGuards(app.get(UploadSizeGuard), app.get(SignInGuard));
  app.useGlobalPipes(new InputPipe());
  app.useGlobalFilters(new RefusalFilter(logger));
  serveOpenApi(app);

  // Longer than proxies keep an idle connection, so that they never reuse one that is closing.
  app.getHttpServer().keepAliveTimeout = 125 * SECOND;
  return app;
}

/** Stops listening, gives open requests `grace` milliseconds, and closes the database. */
export async function stopApp(app, grace) {
  const cutOff = setInterval(() => app.getHttpServer().closeAllConnections(), grace);
  await app.close().finally(() => clearInterval(cutOff));
}
