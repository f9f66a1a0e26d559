// A property office to try the app on: the real server, in memory, with two weeks of made-up work.
import { TimedJobs } from '#backend/shared/time/timed-jobs.js';

import { PASSWORD, STAFF } from './demo/staff.js';
import { startDemo } from './demo/start.js';

const demo = await startDemo({ PORT: '3000', ...process.env });
demo.server.app.get(TimedJobs).start();
process.once('SIGINT', demo.stop).once('SIGTERM', demo.stop);

console.table(
  Object.fromEntries(
    Object.entries(STAFF).map(([account, { name, roles }]) => [
      account,
      { name, roles: roles.join(', ') },
    ]),
  ),
);
console.log(`Sign in as any of these accounts, with the password ${PASSWORD}. Nothing is kept.`);
console.log(`Pay a steward's QR code, as a resident would, on ${demo.server.bank.url}`);
console.log(`The demo is running at ${demo.server.url}`);
