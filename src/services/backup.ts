import dayjs from 'dayjs';

import type strings from '@/locale/en/settings.json';
import { t } from '@/locale/i18n';
import { makeBackup, readBackup, type Backup } from '@/storage/backup';
import { readableRecords } from '@/storage/records';
import { presetsSlot, readSession, sessionsSlot } from '@/storage/slots';
import { makeSpreadsheet } from '@/storage/spreadsheet';
import { planRestore, readContents, type Restore } from '@/stores/backup';
import { BUILT_IN_PRESETS } from '@/stores/built-in-presets';
import { hideNotice, showNotice } from '@/stores/notice';
import { useSaveFailed, vault } from '@/stores/saving';

import { pickFile, shareFile } from './files';

/** About 60,000 sessions. */
const LARGEST_BACKUP_BYTES = 20 * 1024 * 1024;

/** What the user is told. With `onAccept` it is a question. */
export interface Reply {
    title: string;
    message: string;
    onAccept?: () => void;
}

/** Ends with null if there is nothing to say, as after a cancel. It never rejects. */
export type Errand = () => Promise<Reply | null>;

type Problem = keyof typeof strings.backup.problems;

const problem = (name: Problem): Reply => t(`backup.problems.${name}`, { returnObjects: true });

const today = (): string => dayjs(Date.now()).format('YYYY-MM-DD');

const share = (...file: Parameters<typeof shareFile>): Promise<Reply | null> =>
    shareFile(...file).then(
        () => null,
        () => problem('notShared'),
    );

const DAMAGE = [
    [sessionsSlot, 'damagedLog'],
    [presetsSlot, 'damagedPresets'],
] as const;

export const saveBackup: Errand = async () => {
    const contents = readContents();
    if (!contents) return problem('unreadable');
    // A damaged list reads as empty, and a backup without it would pass for a whole one.
    const [, damage] = DAMAGE.find(([slot]) => vault.healthOf(slot) === 'damaged') ?? [];
    if (damage) return problem(damage);
    const text = makeBackup(contents, Date.now());
    return share(`round-timer-${today()}.json`, 'application/json', text);
};

export const exportLog: Errand = async () => {
    const sessions = readableRecords(vault.read(sessionsSlot), readSession);
    const health = vault.healthOf(sessionsSlot);
    if (health !== 'sound') return problem(health === 'damaged' ? 'damagedLog' : health);
    return share(`round-timer-log-${today()}.csv`, 'text/csv', makeSpreadsheet(sessions));
};

const questionFor = ({ sessions, presets }: Restore): string => {
    const [first, second] = [
        sessions > 0 && t('backup.sessions', { count: sessions }),
        presets > 0 && t('backup.presets', { count: presets }),
    ].filter(Boolean);
    if (second) return t('backup.addBoth', { first, second });
    return first ? t('backup.addOne', { first }) : t('backup.addSettings');
};

const offerRestore = ({ contents, leftOut }: Backup): Reply => {
    const stored = readContents();
    if (!stored) return problem('unreadable');
    const restore = planRestore(stored, contents);
    const message = [
        t(restore ? 'backup.onlyAdds' : 'backup.allHere'),
        restore?.settings && t('backup.withSettings'),
        leftOut > 0 && t('backup.leftOut', { count: leftOut }),
    ]
        .filter(Boolean)
        .join(' ');
    if (!restore) return { title: t('backup.nothingNew'), message };

    const onAccept = (): void => {
        restore.apply();
        if (!useSaveFailed.getState()) showNotice('restored');
    };
    return { title: questionFor(restore), message, onAccept };
};

export const restoreBackup: Errand = () =>
    pickFile(async (file) => {
        hideNotice('restored');
        if (file.size > LARGEST_BACKUP_BYTES) return problem('tooLarge');
        const builtInIds = BUILT_IN_PRESETS.map(({ id }) => id);
        const backup = readBackup(new Uint8Array(await file.arrayBuffer()), builtInIds);
        return typeof backup === 'string' ? problem(backup) : offerRestore(backup);
    }).catch(() => problem('notOpened'));
