// Reads the JSON reports of Playwright, Vitest and Jest into one format.
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

const listSpecs = ({ specs = [], suites = [] }) => [...specs, ...suites.flatMap(listSpecs)];

/** Lists the tests whose outcome is `status`, each with the errors of its first attempt. */
function listPlaywrightTests(report, status) {
  return listSpecs(report).flatMap((spec) =>
    spec.tests
      .filter((test) => test.status === status)
      .map((test) => ({
        title: `${spec.file}:${spec.line} › ${spec.title}`,
        messages: test.results[0].errors.map((error) => error.message),
      })),
  );
}

function parsePlaywrightReport(report) {
  const runnerErrors = report.errors.map((error) => ({
    title: 'error outside a test',
    messages: [error.message],
  }));
  return {
    passedCount: report.stats.expected + report.stats.flaky,
    failures: [...listPlaywrightTests(report, 'unexpected'), ...runnerErrors],
    retriedTests: listPlaywrightTests(report, 'flaky'),
  };
}

/** A test file that fails with no failed test, as on an import error, counts as one failure. */
function listJestFailures(testFile) {
  const filePath = path.relative(process.cwd(), testFile.name);
  const failedTests = testFile.assertionResults.filter((test) => test.status === 'failed');
  if (testFile.status === 'failed' && failedTests.length === 0) {
    return [{ title: filePath, messages: [testFile.message] }];
  }
  return failedTests.map((test) => ({
    title: `${filePath} › ${test.fullName}`,
    messages: test.failureMessages,
  }));
}

/** Vitest writes Jest's report format. */
const parseJestReport = (report) => ({
  passedCount: report.numPassedTests,
  failures: report.testResults.flatMap(listJestFailures),
  retriedTests: [],
});

/**
 * Returns `{ passedCount, failures, retriedTests }`, or null if `filePath` does not exist.
 * Both arrays hold `{ title, messages }`. `retriedTests` failed once and then passed.
 */
export function readTestReport(filePath) {
  if (!existsSync(filePath)) return null;
  const report = JSON.parse(readFileSync(filePath, 'utf8'));
  return report.stats ? parsePlaywrightReport(report) : parseJestReport(report);
}
