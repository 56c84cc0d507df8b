import { aHistory, aPreset } from '../test/samples';
import { reachableControls } from './support/controls';
import { expect, test } from './support/test';

for (const [width, height] of [
    [320, 568],
    [844, 390],
]) {
    test(`"Could not save" hides no control and moves none (${width}×${height})`, async ({
        gym,
        page,
    }) => {
        await page.setViewportSize({ width, height });
        await gym.open({ path: '/log', stored: { presets: [aPreset()], sessions: aHistory(8) } });

        const visitAll = async (isToastShown) => {
            const found = [];
            for (const target of [
                'tab-timer',
                'preset-add',
                'editor-close',
                'tab-log',
                'log-row',
                'session-done',
                'tab-settings',
            ]) {
                await gym.tap(gym.byId(target).first());
                await gym.wait(500);
                await gym.settle();
                await expect(gym.byId('toast')).toHaveCount(isToastShown ? 1 : 0);
                const controls = await reachableControls(page);
                found.push(
                    controls
                        .filter(({ name }) => name !== 'Retry')
                        .map(({ name, box }) => ({ name, box })),
                );
                if (!isToastShown) continue;
                const toast = await gym.byId('toast').boundingBox();
                const covered = found
                    .at(-1)
                    .filter(
                        ({ box }) =>
                            box.y >= 0 &&
                            box.y < toast.y + toast.height &&
                            toast.y < box.y + box.height &&
                            box.x < toast.x + toast.width &&
                            toast.x < box.x + box.width,
                    );
                expect(covered).toEqual([]);
            }
            return found;
        };

        // The Log stays where a visit scrolls it to.
        await gym.centre(gym.byId('log-row').first());
        const before = await visitAll(false);
        await gym.setProbe('failWrites', true);
        await gym.tap('setting-backgroundAudio');
        await gym.wait(1000);
        expect(await visitAll(true)).toEqual(before);
    });
}
