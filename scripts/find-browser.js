const { existsSync } = require('node:fs');
const { delimiter, join } = require('node:path');

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const OFF_PATH = [
    '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
    '/Applications/Chromium.app/Contents/MacOS/Chromium',
    join(process.env.PROGRAMFILES ?? '', 'Google/Chrome/Application/chrome.exe'),
];

/**
 * The Chromium or Chrome to test in: CHROME_PATH, or one that is installed.
 * @returns {string | undefined}
 */
exports.findBrowser = () =>
    process.env.CHROME_PATH ??
    (process.env.PATH ?? '')
        .split(delimiter)
        .flatMap((folder) => COMMANDS.map((command) => join(folder, command)))
        .concat(OFF_PATH)
        .find(existsSync);
