// Prints the summary of .ci/run: each failure with its error, the counts per step, and the totals.
import { readFileSync } from 'node:fs';
import { stripVTControlCharacters } from 'node:util';

import { readTestReport } from './test-reports.js';

const MAX_MESSAGE_LENGTH = 2000;

const sumPassedCounts = (results) => results.reduce((sum, result) => sum + result.passedCount, 0);

/**
 * `line` is `NAME EXIT_CODE`, where NAME is the step's report names joined by `+`.
 * A step with no test report counts as one test.
 */
function readStepResult(line) {
  const [name, exitCode] = line.split(' ');
  const succeeded = exitCode === '0';
  const reports = name
    .split('+')
    .map((reportName) => readTestReport(`reports/${reportName}.json`))
    .filter((report) => report !== null);

  const failures = reports.flatMap((report) => report.failures);
  if (!succeeded && failures.length === 0) {
    failures.push({ title: `exit code ${exitCode}`, messages: [] });
  }
  const passedCount = succeeded && reports.length === 0 ? 1 : sumPassedCounts(reports);
  const retriedTests = reports.flatMap((report) => report.retriedTests);
  return { name, passedCount, failures, retriedTests };
}

function printFailure(label, { title, messages }) {
  const message = stripVTControlCharacters(messages.join('\n')).slice(0, MAX_MESSAGE_LENGTH);
  console.log(`\n${label}: ${title}\n${message}`);
}

const steps = readFileSync('reports/steps.txt', 'utf8').trim().split('\n').map(readStepResult);

const countsByStep = {};
for (const { name, passedCount, failures, retriedTests } of steps) {
  for (const test of retriedTests) printFailure(`PASSED ON RETRY ${name}`, test);
  for (const failure of failures) printFailure(`FAILED ${name}`, failure);
  countsByStep[name] = { passed: passedCount, failed: failures.length };
}
const failedCount = steps.flatMap((step) => step.failures).length;

console.table(countsByStep);
console.log(`${sumPassedCounts(steps)} passed, ${failedCount} failed`);
process.exitCode = failedCount > 0 ? 1 : 0;
