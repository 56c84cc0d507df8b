// Runs every check, even after one fails, and ends with the count of tests.
import { existsSync, readFileSync, rmSync } from 'node:fs';

import { succeeds } from './commands.mjs';

const UNIT_REPORT = '.expo/unit-report.json';
const BROWSER_REPORT = '.expo/browser-report.json';

let passed = 0;
let failed = 0;

/**
 * A step that fails without a failed test to show for it counts as one failure.
 * @param {string} command
 * @param {{ file: string, count: (report: any) => [number, number] }} [report]
 */
const step = (command, report) => {
    console.log(`\n> ${command}`);
    if (report) rmSync(report.file, { force: true });
    const ok = succeeds(command, { PLAYWRIGHT_JSON_OUTPUT_FILE: BROWSER_REPORT });
    const [good, bad] =
        report && existsSync(report.file)
            ? report.count(JSON.parse(readFileSync(report.file, 'utf8')))
            : [0, 0];
    passed += good;
    failed += ok ? bad : Math.max(bad, 1);
};

step('npm run lint');
step('prettier --check .');
step('npm run typecheck');
step('npm run build');
step(`jest --json --outputFile=${UNIT_REPORT}`, {
    file: UNIT_REPORT,
    count: (report) => [report.numPassedTests, report.numFailedTests],
});
step('npm run test:browser -- --reporter=dot,json', {
    file: BROWSER_REPORT,
    count: ({ stats }) => [stats.expected, stats.unexpected + stats.flaky],
});

console.log(`\n${passed} passed, ${failed} failed`);
process.exitCode = failed === 0 ? 0 : 1;
