import { existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';
import { exportWeb, install, requireChromium, run, TEST_BUILD } from './project.mjs';

requireChromium();
install();
rmSync('.build', { recursive: true, force: true });
mkdirSync('.build');

const total = { passed: 0, failed: 0, skipped: 0 };

/** A check that passes or fails as a whole. @type {(name: string, work: () => boolean) => void} */
function check(name, work) {
  console.log(`\n== ${name}`);
  total[work() ? 'passed' : 'failed']++;
}

/**
 * A test runner, counted from its JSON report.
 * @template Report
 * @param {string[]} command
 * @param {string} reportFile
 * @param {(report: Report) => number[]} count passed, failed and skipped
 */
function suite([command, ...args], reportFile, count) {
  console.log(`\n== ${command}`);
  const succeeded = run(command, args);
  const [passed, failed, skipped] = existsSync(reportFile)
    ? count(JSON.parse(readFileSync(reportFile, 'utf8')))
    : [0, 1, 0];
  total.passed += passed;
  total.failed += Math.max(failed, succeeded ? 0 : 1);
  total.skipped += skipped;
}

check('ESLint', () => run('eslint', ['.', '--max-warnings', '0']));
check('Prettier', () => run('prettier', ['--check', '.']));
check('TypeScript', () => run('tsc', ['--noEmit']));
suite(
  ['jest', '--json', '--outputFile', '.build/jest.json'],
  '.build/jest.json',
  (/** @type {Record<string, number>} */ report) => [
    report.numPassedTests,
    report.numFailedTests,
    report.numPendingTests,
  ],
);
check('Android and iOS bundles', () => {
  // Hermes's compiler has no build for Linux on Arm.
  const bytecode =
    process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  return run(
    'expo',
    ['export', '-p', 'android', '-p', 'ios', '--output-dir', '.build/phones', ...bytecode],
    TEST_BUILD,
  );
});
check('Web build', () => exportWeb('.build/web', TEST_BUILD));
suite(
  ['playwright', 'test'],
  '.build/e2e.json',
  (/** @type {{ stats: Record<string, number> }} */ { stats }) => [
    stats.expected,
    stats.unexpected,
    stats.skipped,
  ],
);

if (total.skipped > 0)
  console.log(`\n${total.skipped} skipped: they need the reference data (docs/architecture.md).`);
console.log(`\n${total.passed} passed, ${total.failed} failed`);
process.exit(total.failed === 0 ? 0 : 1);
