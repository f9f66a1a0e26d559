import { MINUTE } from '@lanetend/rules';
import { defineConfig } from 'vitest/config';

import base from '../../vitest.config.js';

export default defineConfig({
  test: {
    ...base.test,
    include: ['test/release/*.test.js'],
    exclude: [],
    maxWorkers: 2,
    testTimeout: 15 * MINUTE,
    reporters: ['default', ['json', { outputFile: 'reports/release.json' }]],
  },
});
