import { aHistory, aPreset } from '../../test/samples';
import { fillEditor } from './editor';

/** Walks through every screen and state of the app, and calls `visit` with the name of each. */
export const tour = async (gym, visit, options = {}) => {
    const stop = async (name, shows) => {
        await gym.byId(shows).first().waitFor();
        await visit(name);
    };
    const go = async (target) => {
        await gym.tap(target);
        await gym.wait(500);
    };

    await gym.open({ ...options, stored: { sessions: aHistory(40, undefined, 33) } });
    await stop('presets', 'preset-hiit');

    await gym.start('boxing');
    await stop('get-ready', 'run');
    await gym.page.clock.fastForward(503_000);
    await stop('work', 'run');
    await gym.page.clock.fastForward(132_000);
    await stop('seconds', 'run');
    await gym.page.clock.fastForward(27_000);
    await stop('warning-black', 'run');
    await gym.wait(500);
    await stop('warning-red', 'run');
    await gym.wait(11_500);
    await stop('rest', 'run');
    await go('run-clock');
    await stop('paused', 'run');
    await go('run-skip');
    await stop('undo', 'run-undo');

    await gym.store({ presets: [aPreset({ workSec: 120, signalSec: 30 })], audioWarning: true });
    await gym.reload();
    await stop('resume', 'resume-yes');
    await go('resume-yes');
    await gym.end();
    await stop('summary', 'summary');
    await go('summary-discard');
    await stop('confirm', 'confirm-no');
    await go('confirm-no');
    await go('summary-done');
    await stop('banner', 'audio-banner');

    await gym.openMenu('preset-pads');
    await stop('menu', 'menu');
    await go(gym.button('Edit'));
    await fillEditor(gym, { workSec: 20, warningSec: 20 });
    await stop('editor', 'editor');
    await go('editor-close');
    await go('confirm-yes');

    await go('tab-log');
    await stop('log', 'log-row');
    await go(gym.byId('log-row').first());
    await stop('session', 'session');
    await go('session-done');

    await go('tab-settings');
    await stop('settings', 'setting-keepAwake');
    await gym.setProbe('failWrites', true);
    await go('setting-keepAwake');
    await stop('toast', 'toast');
};
