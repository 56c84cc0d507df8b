// Runs every check, even after one fails, and ends with the count of tests.
import { exec } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';
import { availableParallelism } from 'node:os';

import { OFFLINE_ENV } from './commands.mjs';

const BROWSER_REPORT = '.expo/browser-report.json';
const ENV = {
    ...OFFLINE_ENV,
    PLAYWRIGHT_JSON_OUTPUT_FILE: BROWSER_REPORT,
    // Compilers make much short-lived garbage, and Node's default has it collected too often.
    NODE_OPTIONS: `--max-semi-space-size=64 ${process.env.NODE_OPTIONS ?? ''}`,
};

let passed = 0;
let failed = 0;

/**
 * Prints a command's output in one piece when it ends, since several run at once.
 * @param {string} command
 * @returns {Promise<boolean>} Whether it succeeded.
 */
const runInBackground = (command) =>
    new Promise((resolve) => {
        console.log(`Started: ${command}`);
        const began = Date.now();
        exec(`${command} 2>&1`, { env: ENV, maxBuffer: Infinity }, (error, output) => {
            const seconds = Math.round((Date.now() - began) / 1000);
            console.log(`\n${error ? 'Failed' : 'Done'} in ${seconds} s: ${command}\n${output}`);
            resolve(!error);
        });
    });

/**
 * @typedef {object} Step
 * @property {string} command
 * @property {{ file: string, count: (report: any) => [number, number] }} [report]
 */

/**
 * Runs the steps in turn. One that fails without a failed test to show for it counts as one failure.
 * @param {...Step} steps
 */
const lane = async (...steps) => {
    for (const { command, report } of steps) {
        if (report) rmSync(report.file, { force: true });
        const ok = await runInBackground(command);
        const [good, bad] =
            report && existsSync(report.file)
                ? report.count(JSON.parse(readFileSync(report.file, 'utf8')))
                : [0, 0];
        passed += good;
        failed += ok ? bad : Math.max(bad, 1);
    }
};

/**
 * @param {...string} projects
 * @returns {Step}
 */
const jest = (...projects) => {
    const file = `.expo/${projects.join('-')}-report.json`;
    return {
        command: `jest --runInBand --json --outputFile=${file} --selectProjects ${projects.join(' ')}`,
        report: { file, count: (report) => [report.numPassedTests, report.numFailedTests] },
    };
};

/** @type {Step} */
const BROWSER_TESTS = {
    command: 'npm run test:browser -- --reporter=dot,json',
    report: {
        file: BROWSER_REPORT,
        count: ({ stats }) => [stats.expected, stats.unexpected + stats.flaky],
    },
};

// Each further worker would warm up a compiler of its own, so three lanes keep to one core each.
const spareCores = Math.max(1, availableParallelism() - 3);

mkdirSync('.expo', { recursive: true });
await Promise.all([
    lane({ command: `npm run build:web -- --max-workers=${spareCores}` }, BROWSER_TESTS),
    lane({ command: 'node scripts/check-phone-bundles.mjs' }),
    lane(jest('ios', 'android')),
    lane(
        { command: 'npm run typecheck' },
        { command: 'npm run lint' },
        { command: 'prettier --check .' },
        jest('logic'),
    ),
]);

console.log(`\n${passed} passed, ${failed} failed`);
process.exitCode = failed === 0 ? 0 : 1;
