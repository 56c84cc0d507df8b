import { firstStep } from '../../src/domain/step';
import { aHistory, aPreset, NOW } from '../../test/samples';

const PADS = aPreset({ workSec: 60 });
const STORED = { presets: [PADS], sessions: aHistory(8) };

const scene =
    (path, steps = [], stored = {}) =>
    async (gym) => {
        await gym.open({ path, stored: { ...STORED, ...stored } });
        for (const step of steps) {
            await (typeof step === 'function' ? step(gym) : gym.tap(step));
            await gym.wait(1000);
        }
    };

const menuOf = (id) => [`preset-menu-${id}`, (gym) => gym.menuOpens()];
const press = (name) => (gym) => gym.tap(gym.button(name));
const RUNNING = ['preset-pads', (gym) => gym.wait(2000)];
const ENDED = [...RUNNING, (gym) => gym.end()];
const NAMED = ['preset-add', (gym) => gym.byId('editor-name').fill('Bag')];
const SESSION = [(gym) => gym.tap(gym.byId('log-row').first())];
const FAILING = [(gym) => gym.setProbe('failWrites', true), 'setting-keepAwake'];

/** How to reach each screen and dialog of the app from a fresh page. */
export const SCENES = {
    Presets: scene('/'),
    'the audio banner': scene('/', [], { audioWarning: true }),
    "a built-in's menu": scene('/', menuOf('boxing')),
    "an own preset's menu": scene('/', menuOf('pads')),
    'Delete preset?': scene('/', [...menuOf('pads'), press('Delete')]),
    'the Editor': scene('/', NAMED),
    'Discard changes?': scene('/', [...NAMED, 'editor-close']),
    Run: scene('/', RUNNING),
    'Run after a skip': scene('/', [...RUNNING, 'run-skip']),
    'Resume session?': scene('/', [], {
        runState: { ...firstStep(PADS, 'cut-short', NOW).run, workMs: 5000 },
    }),
    'the Summary': scene('/', ENDED),
    'Discard session?': scene('/', [...ENDED, 'summary-discard']),
    'the Log': scene('/log'),
    'a session': scene('/log', SESSION),
    'Delete session?': scene('/log', [...SESSION, 'session-delete']),
    Settings: scene('/settings'),
    'Erase all data?': scene('/settings', ['setting-erase']),
    'Could not save': scene('/settings', FAILING),
};

/** Every control that a finger can reach without scrolling, with a point on it. */
export const reachableControls = (page) =>
    page.evaluate(() => {
        const roles = ['button', 'tab', 'radio', 'switch', 'slider', 'link', 'checkbox'];
        // A sheet's backdrop is hidden from screen readers, so it has no role but a tab index.
        const selector = `button, input, textarea, [role=none][tabindex], [role=presentation][tabindex], ${roles.map((role) => `[role=${role}]`)}`;
        return [...document.querySelectorAll(selector)].flatMap((control) => {
            const { x, y, width, height } = control.getBoundingClientRect();
            const isOnControl = (point) => {
                const hit = document.elementFromPoint(point.x, point.y);
                return (
                    hit && (control.contains(hit) || hit.closest('[tabindex]')?.contains(control))
                );
            };
            // The middle of a backdrop may lie under its sheet.
            const point = [0.5, 0.2]
                .map((down) => ({ x: x + width / 2, y: y + height * down }))
                .find(isOnControl);
            if (!point) return [];
            return {
                ...point,
                name: control.ariaLabel ?? control.textContent,
                role: control.querySelector('[role=switch]') ? 'switch' : control.role,
                isInAlert: control.closest('[role=alert]') !== null,
                box: { x, y, width, height },
            };
        });
    });
