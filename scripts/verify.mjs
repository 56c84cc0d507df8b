// Runs every check, even after one fails, and ends with the count of tests.
import { exec } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';

import { OFFLINE_ENV } from './commands.mjs';

const UNIT_REPORT = '.expo/unit-report.json';
const BROWSER_REPORT = '.expo/browser-report.json';

let passed = 0;
let failed = 0;

/**
 * Prints a command's output in one piece when it ends, since several run at once.
 * @param {string} command
 * @returns {Promise<boolean>}
 */
const succeeds = (command) =>
    new Promise((resolve) => {
        console.log(`Started: ${command}`);
        const env = { ...OFFLINE_ENV, PLAYWRIGHT_JSON_OUTPUT_FILE: BROWSER_REPORT };
        exec(`${command} 2>&1`, { env, maxBuffer: Infinity }, (error, output) => {
            console.log(`\n${error ? 'Failed' : 'Done'}: ${command}\n${output}`);
            resolve(!error);
        });
    });

/**
 * A step that fails without a failed test to show for it counts as one failure.
 * @param {string} command
 * @param {{ file: string, count: (report: any) => [number, number] }} [report]
 */
const step = async (command, report) => {
    if (report) rmSync(report.file, { force: true });
    const ok = await succeeds(command);
    const [good, bad] =
        report && existsSync(report.file)
            ? report.count(JSON.parse(readFileSync(report.file, 'utf8')))
            : [0, 0];
    passed += good;
    failed += ok ? bad : Math.max(bad, 1);
};

mkdirSync('.expo', { recursive: true });
// This may write tsconfig.json, which the other steps read.
await step('npm run typecheck');
await Promise.all([
    step('npm run lint'),
    step('prettier --check .'),
    step('npm run build'),
    step(`jest --json --outputFile=${UNIT_REPORT}`, {
        file: UNIT_REPORT,
        count: (report) => [report.numPassedTests, report.numFailedTests],
    }),
]);
await step('npm run test:browser -- --reporter=dot,json', {
    file: BROWSER_REPORT,
    count: ({ stats }) => [stats.expected, stats.unexpected + stats.flaky],
});

console.log(`\n${passed} passed, ${failed} failed`);
process.exitCode = failed === 0 ? 0 : 1;
