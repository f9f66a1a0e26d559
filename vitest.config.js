import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['rules/**/*.test.js', 'test/**/*.test.js'],
    // These need more than Node, or minutes, and have commands of their own.
    exclude: ['**/node_modules/**', 'test/postgres/**', 'test/release/**'],
    reporters: ['default', ['json', { outputFile: 'reports/node.json' }]],
    testTimeout: 120_000,
    hookTimeout: 120_000,
    // Tests load the built server as Node does, so they meet the code that ships.
    server: { deps: { external: [/\/backend\/dist\//, /\/rules\/src\//] } },
  },
});
