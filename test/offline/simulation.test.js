import pino from 'pino';
import { expect, onTestFinished, test } from 'vitest';

import { WriteReceipts } from '#backend/shared/receipts/write-receipts.js';

import { startStandIn } from '../standin/index.js';
import { hireCast, playSchedule } from './simulation/schedule.js';

/** `SEEDS=1-10000` plays more, and `SEEDS=17-17` replays one. */
const [FIRST_SEED, LAST_SEED] = (process.env.SEEDS ?? '1-200').split('-').map(Number);
const SEEDS_PER_SERVER = 100;
const NO_TIME_LIMIT = { timeout: 0 };

async function play(firstSeed, lastSeed, standInOptions) {
  const server = await startStandIn(standInOptions);
  onTestFinished(() => server.stop());
  const cast = await hireCast(server);

  const tally = {};
  for (let seed = firstSeed; seed <= lastSeed; seed += 1) {
    const fates = await playSchedule(cast, seed).catch((error) => {
      throw Object.assign(error, { message: `Seed ${seed}: ${error.message}` });
    });
    for (const fate of fates) tally[fate] = (tally[fate] ?? 0) + 1;
  }
  return tally;
}

for (let first = FIRST_SEED; first <= LAST_SEED; first += SEEDS_PER_SERVER) {
  const last = Math.min(first + SEEDS_PER_SERVER - 1, LAST_SEED);
  const title = `three phones on a bad line lose nothing and double nothing: seeds ${first}-${last}`;
  test(title, NO_TIME_LIMIT, async () => {
    const tally = await play(first, last);
    console.log(`Writes: ${JSON.stringify(tally)}`);
    expect(tally).not.toEqual({});
  });
}

test('the simulation fails on a server that does not know a repeat', NO_TIME_LIMIT, async () => {
  class NoRepeatCheck extends WriteReceipts {
    isRepeat = async () => false;
  }
  const overrides = [{ provide: WriteReceipts, useClass: NoRepeatCheck }];
  const logger = pino({ enabled: false });

  await expect(play(1, 20, { overrides, logger })).rejects.toThrow(/^Seed \d+: .*expect/);
});
