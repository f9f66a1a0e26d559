import { TimedJobs } from '#backend/shared/time/timed-jobs.js';

import { startStandIn } from './index.js';

const standIn = await startStandIn({ env: { PORT: '3000', ...process.env } });
standIn.app.get(TimedJobs).start();
process.once('SIGINT', standIn.stop).once('SIGTERM', standIn.stop);

console.log(`The stand-in keeps nothing. Point the app at it: EXPO_PUBLIC_API_URL=${standIn.url}`);
console.log(`Create the first account: ${standIn.url}/setup?code=${standIn.setupCode}`);
