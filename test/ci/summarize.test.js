import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { expect, onTestFinished, test } from 'vitest';

const SCRIPT_PATH = path.join(import.meta.dirname, '../../.ci/summarize.js');

/** Runs the script on `stepLines` (`NAME EXIT_CODE`) and `reports` (JSON reports by name). */
function runSummary(stepLines, reports = {}) {
  const workingDirectory = mkdtempSync(path.join(tmpdir(), 'lanetend-ci-'));
  onTestFinished(() => rmSync(workingDirectory, { recursive: true }));

  const reportDirectory = path.join(workingDirectory, 'reports');
  mkdirSync(reportDirectory);
  writeFileSync(path.join(reportDirectory, 'steps.txt'), stepLines.join('\n'));
  for (const [name, report] of Object.entries(reports)) {
    writeFileSync(path.join(reportDirectory, `${name}.json`), JSON.stringify(report));
  }

  const { status, stdout } = spawnSync(process.execPath, [SCRIPT_PATH], {
    cwd: workingDirectory,
    encoding: 'utf8',
  });
  return { exitCode: status, stdout, lastLine: stdout.trim().split('\n').at(-1) };
}

const createJestReport = (numPassedTests, testResults = []) => ({ numPassedTests, testResults });

/** Creates a report with one test in a nested suite, whose first attempt timed out. */
function createPlaywrightReport(status) {
  const spec = {
    file: 'pool.spec.js',
    line: 12,
    title: 'filters the pool',
    tests: [{ status, results: [{ errors: [{ message: 'Timeout' }] }] }],
  };
  return {
    stats: { expected: 0, flaky: 0, [status]: 1 },
    errors: [],
    suites: [{ specs: [], suites: [{ specs: [spec] }] }],
  };
}

test('sums the passed tests, and counts a step with no report as one', () => {
  const summary = runSummary(['node+phone 0', 'lint 0'], {
    node: createJestReport(3),
    phone: createJestReport(2),
  });
  expect(summary).toMatchObject({ exitCode: 0, lastLine: '6 passed, 0 failed' });
});

test('counts a non-zero exit code as a failure when no test failed', () => {
  const summary = runSummary(['node 1'], { node: createJestReport(3) });
  expect(summary).toMatchObject({ exitCode: 1, lastLine: '3 passed, 1 failed' });
});

test('prints the title and error of a failed Jest or Vitest test', () => {
  const testFile = {
    name: 'orders.test.js',
    status: 'failed',
    assertionResults: [{ fullName: 'closes an order', status: 'failed', failureMessages: ['409'] }],
  };
  const { stdout } = runSummary(['node 1'], { node: createJestReport(0, [testFile]) });
  expect(stdout).toContain('FAILED node: orders.test.js › closes an order\n409');
});

test('prints the error of a test file that failed to load', () => {
  const testFile = {
    name: 'orders.test.js',
    status: 'failed',
    message: 'Cannot find module',
    assertionResults: [],
  };
  const { stdout } = runSummary(['node 1'], { node: createJestReport(0, [testFile]) });
  expect(stdout).toContain('FAILED node: orders.test.js\nCannot find module');
});

test('prints the title and error of a failed Playwright test', () => {
  const { stdout } = runSummary(['browser 1'], { browser: createPlaywrightReport('unexpected') });
  expect(stdout).toContain('FAILED browser: pool.spec.js:12 › filters the pool\nTimeout');
});

test('prints the first error of a Playwright test that passed on retry', () => {
  const { stdout } = runSummary(['browser 0'], { browser: createPlaywrightReport('flaky') });
  expect(stdout).toContain('PASSED ON RETRY browser: pool.spec.js:12 › filters the pool\nTimeout');
});
