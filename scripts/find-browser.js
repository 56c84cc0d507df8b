const { existsSync } = require('node:fs');
const { delimiter, join } = require('node:path');

/** It has no window to draw, and so runs the tests on far less CPU than a whole browser. */
const SHELL = 'chromium-headless-shell';
const COMMANDS = [SHELL, 'chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const FOLDERS = (process.env.PATH ?? '').split(delimiter);
const OFF_PATH = [
    '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
    '/Applications/Chromium.app/Contents/MacOS/Chromium',
    join(process.env.PROGRAMFILES ?? '', 'Google/Chrome/Application/chrome.exe'),
];

exports.SHELL = SHELL;

/**
 * The Chromium or Chrome to test in: CHROME_PATH, or one that is installed.
 * @returns {string | undefined}
 */
exports.findBrowser = () =>
    process.env.CHROME_PATH ??
    COMMANDS.flatMap((command) => FOLDERS.map((folder) => join(folder, command)))
        .concat(OFF_PATH)
        .find(existsSync);
