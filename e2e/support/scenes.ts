import { aHistory, aPreset } from '../../test/samples';
import { fillEditor } from './editor';
import { pick } from './files';

const STORED = {
    presets: [aPreset({ workSec: 120, signalSec: 30 })],
    sessions: aHistory(40, undefined, 33),
};
const BACKUP = { app: 'round-timer', format: 3, presets: [], sessions: aHistory(64) };

const forward = (ms) => (gym) => gym.page.clock.fastForward(ms);
const wait = (ms) => (gym) => gym.wait(ms);
const press = (name) => (gym) => gym.tap(gym.button(name));
const menuOf = (id) => (gym) => gym.openMenu(`preset-${id}`);
const end = (gym) => gym.end();
const relaunch = (stored) => (gym) => gym.store(stored).then(() => gym.reload());
const restore = (backup) => async (gym) => {
    const buffer = Buffer.from(JSON.stringify(backup));
    await pick(gym, { name: 'backup.json', mimeType: 'application/json', buffer });
    await gym.byId('confirm-no').waitFor();
    await gym.wait(500);
};
const failWrites = (gym) => gym.setProbe('failWrites', true);

/**
 * Every screen, dialog and state of the app, as one walk. A row has the scene's name, the steps that
 * lead to it from the row before, and a test id that it shows. A step is a test id to tap, or a
 * function of the gym.
 */
const SCENES = [
    ['presets', [], 'preset-hiit'],
    ['get-ready', ['preset-boxing'], 'run'],
    ['work', [forward(502_500)], 'run'],
    ['seconds', [forward(132_000)], 'run'],
    ['warning-black', [forward(27_000)], 'run'],
    ['warning-red', [wait(500)], 'run'],
    ['rest', [wait(11_500)], 'run'],
    ['paused', ['run-clock'], 'run'],
    ['undo', ['run-skip'], 'run-undo'],
    ['resume', [relaunch({ audioWarning: true })], 'resume-yes'],
    ['summary', ['resume-yes', end], 'summary'],
    ['discard-session', ['summary-discard'], 'confirm-no'],
    ['banner', ['confirm-no', 'summary-done'], 'audio-banner'],
    ['built-in-menu', [menuOf('tabata')], 'menu'],
    ['editor', [press(/^Duplicate/)], 'editor'],
    ['editor-sets', ['editor-sets-plus'], 'editor-breakSec-minutes'],
    ['sets', ['editor-start', forward(15_000)], 'run'],
    ['break', [forward(240_000)], 'run'],
    ['draft-summary', [forward(300_000), wait(500)], 'summary-save'],
    ['added-round', ['summary-more'], 'run'],
    ['unsaved-draft', [end, 'summary-save'], 'editor'],
    ['editor-error', [(gym) => fillEditor(gym, { workSec: 20, warningSec: 20 })], 'editor'],
    ['discard-changes', ['editor-close'], 'confirm-yes'],
    ['own-menu', ['confirm-yes', 'summary-done', menuOf('pads')], 'menu'],
    ['delete-preset', [press('Delete'), wait(500)], 'confirm-no'],
    ['log', ['confirm-no', 'tab-log'], 'log-row'],
    ['session', ['log-row'], 'session'],
    ['delete-session', ['session-delete'], 'confirm-no'],
    ['settings', ['confirm-no', 'session-done', 'tab-settings'], 'setting-keepAwake'],
    ['restore', [restore(BACKUP)], 'confirm-yes'],
    ['refused-file', ['confirm-no', restore({})], 'confirm-no'],
    ['erase', ['confirm-no', 'setting-erase'], 'confirm-no'],
    ['toast', ['confirm-no', failWrites, 'setting-keepAwake'], 'toast'],
];

/** Calls `visit` with the name of each scene while it is showing. `options` go to `gym.open`. */
export const tour = async (gym, visit, options = {}) => {
    await gym.open({ ...options, stored: STORED });
    for (const [name, steps, shows] of SCENES) {
        for (const step of steps) {
            if (typeof step === 'function') await step(gym);
            else await gym.tap(gym.byId(step).first()).then(() => gym.wait(500));
        }
        await gym.byId(shows).first().waitFor();
        await visit(name);
    }
};
