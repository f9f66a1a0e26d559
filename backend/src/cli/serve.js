import { isIPv6 } from 'node:net';

import { SetupService } from '../modules/accounts/services/setup.service.js';
import { OperatorError } from '../shared/config/operator-error.js';
import { Operations } from '../shared/operations.js';
import { TimedJobs } from '../shared/time/timed-jobs.js';
import { offerOperations } from './operation-socket.js';
import { EVERY_INTERFACE, reachAdvice } from './reach-advice.js';
import { withApp } from './with-app.js';

async function listen(app, { host, port }) {
  try {
    await app.listen(port, host);
  } catch (error) {
    throw new OperatorError(
      error.code === 'EADDRINUSE'
        ? `Port ${port} is already in use. Stop the program that holds it, or set PORT.`
        : `Cannot listen on ${host} port ${port} (${error.code}). Check HOST and PORT.`,
    );
  }
  const name = EVERY_INTERFACE.includes(host) ? 'localhost' : host;
  return `http://${isIPv6(name) ? `[${name}]` : name}:${app.getHttpServer().address().port}`;
}

const stopSignal = () =>
  new Promise((resolve) => process.once('SIGTERM', resolve).once('SIGINT', resolve));

export function serve(settings) {
  const stopped = stopSignal();

  return withApp({ settings }, async (app) => {
    const setupCode = await app.get(SetupService).unusedCode();
    const address = await listen(app, settings);
    const stopOperations = settings.databaseUrl
      ? null
      : await offerOperations(settings.dataDir, app.get(Operations));
    app.get(TimedJobs).start();

    console.log(reachAdvice(settings, app.getHttpServer().address()));
    if (setupCode) {
      const link = `${settings.publicUrl ?? address}/setup?code=${setupCode}`;
      console.log(`Create the first account with this one-time link: ${link}`);
    }
    console.log(`Lanetend is running at ${address}`);
    await stopped;
    await stopOperations?.();
  });
}
