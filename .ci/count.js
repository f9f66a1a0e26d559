// Adds up the steps of .ci/run: each test that a runner reported, and one for a step with no tests.
import { existsSync, readFileSync } from 'node:fs';

function testsOf(name) {
  const file = `reports/${name}.json`;
  if (!existsSync(file)) return [];
  const { stats, numPassedTests, numFailedTests } = JSON.parse(readFileSync(file, 'utf8'));
  return stats
    ? [{ passed: stats.expected + stats.flaky, failed: stats.unexpected }]
    : [{ passed: numPassedTests, failed: numFailedTests }];
}

const total = (counts, key) => counts.reduce((sum, count) => sum + count[key], 0);

function countStep(line) {
  const [name, exitCode] = line.split(' ');
  const tests = name.split('+').flatMap(testsOf);
  const broke = exitCode === '0' ? 0 : 1;
  return {
    name,
    passed: tests.length > 0 ? total(tests, 'passed') : 1 - broke,
    failed: Math.max(total(tests, 'failed'), broke),
  };
}

const steps = readFileSync('reports/steps.txt', 'utf8').trim().split('\n').map(countStep);
console.table(Object.fromEntries(steps.map(({ name, ...count }) => [name, count])));
console.log(`${total(steps, 'passed')} passed, ${total(steps, 'failed')} failed`);
process.exitCode = total(steps, 'failed') > 0 ? 1 : 0;
