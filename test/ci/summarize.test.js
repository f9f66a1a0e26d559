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

test('prints the title and error of a failed Playwright test in a nested suite', () => {
  const spec = {
    file: 'pool.spec.js',
    line: 12,
    title: 'filters the pool',
    tests: [{ status: 'unexpected', results: [{ errors: [{ message: 'Timeout' }] }] }],
  };
  const report = {
    stats: { expected: 4, flaky: 0 },
    errors: [],
    suites: [{ specs: [], suites: [{ specs: [spec] }] }],
  };
  const { stdout } = runSummary(['browser 1'], { browser: report });
  expect(stdout).toContain('FAILED browser: pool.spec.js:12 › filters the pool\nTimeout');
});
