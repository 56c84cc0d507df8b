import { spawnSync } from 'node:child_process';

export const OFFLINE_ENV = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/**
 * Runs a command line with Expo kept offline, and tells whether it succeeded.
 * @param {string} command
 * @param {Record<string, string>} [env]
 * @returns {boolean}
 */
export const succeeds = (command, env = {}) =>
    spawnSync(command, {
        shell: true,
        stdio: 'inherit',
        env: { ...OFFLINE_ENV, ...env },
    }).status === 0;

/**
 * Runs a command line, and ends this process if it fails.
 * @param {string} command
 * @param {Record<string, string>} [env]
 */
export const mustSucceed = (command, env) => {
    if (!succeeds(command, env)) process.exit(1);
};
