import { defineConfig } from 'vitest/config';

import base from '../../vitest.config.js';

export default defineConfig({
  test: {
    ...base.test,
    include: ['test/{api,payments,postgres}/**/*.test.js'],
    exclude: [],
    maxWorkers: 2,
    globalSetup: 'test/postgres/global-setup.js',
    reporters: ['default', ['json', { outputFile: 'reports/postgres.json' }]],
  },
});
