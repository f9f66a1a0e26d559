import { test as base, expect } from '@playwright/test';

import { startStandIn } from '../../standin/index.js';
import { openOffice } from '../../support/index.js';
import { freshOffice, staffOf } from './freshOffice.js';
import { signIn } from './pages.js';
import * as strings from './strings.js';

const languageOf = (locale) => (locale.startsWith('zh') ? 'zh' : 'en');

export const test = base.extend({
  /** One stand-in for each worker. A spec that needs another kind overrides this fixture. */
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from here.
    async ({}, use) => {
      const server = await startStandIn();
      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
  installation: [async ({ server }, use) => use(await openOffice(server)), { scope: 'worker' }],
  baseURL: ({ server }, use) => use(server.url),

  /** `{ admin, property, addPerson, addProperty }`, which no other test has seen. */
  async office({ server, installation, locale }, use) {
    await use(await freshOffice(installation, languageOf(locale)));
    server.stopRefusing();
    server.clock.moveTo(Date.now());
  },

  /** `{ dispatcher, field, steward, quality, manager }`, at the office's property. */
  people: async ({ office }, use) => use(await staffOf(office)),

  /** The app's strings, in the language of the test's `locale`. */
  t: ({ locale }, use) => use(strings[languageOf(locale)]),

  /** An uncaught error on any page fails the test. */
  // eslint-disable-next-line no-empty-pattern
  async watchErrors({}, use) {
    const errors = [];
    await use((context) => context.on('weberror', (event) => errors.push(event.error())));
    expect(errors, 'uncaught errors in the page').toEqual([]);
  },
  context: ({ context, watchErrors }, use) => use(watchErrors(context)),

  /** `await phoneOf(person, address?)` is a page on a phone of their own, signed in. */
  async phoneOf({ browser, watchErrors }, use) {
    const contexts = [];
    await use(async (person, address) => {
      const context = watchErrors(await browser.newContext());
      contexts.push(context);
      const page = await context.newPage();
      await signIn(page, person, address);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
