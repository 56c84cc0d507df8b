import { closeSync, ftruncateSync, openSync, readFileSync, rmSync } from 'node:fs';

import { aHistory, aPreset, settingsWith } from '../test/samples';
import { download, pick } from './support/files';
import { expect, test } from './support/test';

const STORED = {
    presets: [aPreset({ name: 'Sac 🥊', addedLater: true }), aPreset({ id: 'bag' })],
    sessions: aHistory(24),
    settings: settingsWith({ keepAwake: false, gongVolume: 0.5 }),
};

test('a backup brings everything back after an erase, once, and other files are refused', async ({
    gym,
    page,
}, testInfo) => {
    const answer = async (question, testId) => {
        await expect(page.getByRole('dialog', { name: question })).toBeVisible();
        await gym.wait(400);
        await gym.tap(testId);
        await expect(gym.byId(testId)).toBeHidden();
        await gym.wait(400);
    };
    await gym.open({ path: '/log', stored: STORED });
    await gym.tap('tab-settings');
    const before = await gym.storedText();

    const downloads = [];
    page.on('download', (file) => downloads.push(file.suggestedFilename()));
    const backup = await download(gym, () => gym.tap('setting-backup'));
    // A wrapped hand lands twice.
    await gym.tap('setting-backup');
    await gym.wait(400);
    const sheet = await download(gym, () => gym.tap('setting-export'));
    expect(downloads).toEqual(['round-timer-2027-01-06.json', 'round-timer-log-2027-01-06.csv']);
    expect(readFileSync(sheet, 'utf8')).toMatch(/^\ufeffDate,Start,.*(\r\n.+){24}$/);

    await gym.wait(400);
    await gym.tap('setting-erase');
    await answer('Erase all data?', 'confirm-yes');
    await pick(gym, backup);
    await answer('Add 24 sessions and 2 presets?', 'confirm-no');
    expect(await gym.storedText()).toEqual({});

    // As a messenger or an editor might hand it on.
    const buffer = Buffer.from(`\ufeff${readFileSync(backup, 'utf8')}\r\n`);
    await pick(gym, { name: 'DOC-0001', mimeType: 'application/octet-stream', buffer });
    await answer('Add 24 sessions and 2 presets?', 'confirm-yes');
    await expect(gym.text('Backup restored')).toBeVisible();
    await expect(gym.text('50%')).toBeVisible();
    expect(await gym.storedText()).toEqual(before);

    await pick(gym, backup);
    await answer('Nothing new to add', 'confirm-no');
    await pick(gym, sheet);
    await answer('This is the spreadsheet, not the backup', 'confirm-no');

    const huge = testInfo.outputPath('video.json');
    const descriptor = openSync(huge, 'w');
    ftruncateSync(descriptor, 200e6);
    closeSync(descriptor);
    // From here on, reading any file ends in another message.
    await page.evaluate(() => delete Blob.prototype.arrayBuffer);
    await pick(gym, huge);
    await answer('The file is over 20 MB', 'confirm-no');
    rmSync(huge);
    await pick(gym, backup);
    await answer('Could not open the file', 'confirm-no');
    expect(await gym.storedText()).toEqual(before);

    await gym.tap('tab-log');
    await expect(gym.byId('log-row').first()).toBeVisible();
    await gym.tap('tab-timer');
    await expect(gym.byId('preset-pads')).toContainText('Sac 🥊');
});
