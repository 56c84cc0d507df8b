import type { AudioPlayer } from 'expo-audio';

import { drawnText } from '@/domain/drawn-text';
import { placeOf, type Run } from '@/domain/run';
import { t } from '@/locale/i18n';

/** The control's text, while it is shown. */
let shown: string | null = null;

const titleOf = (run: Run): string => {
    const { stage, ...place } = placeOf(run);
    const name = drawnText(run.preset.name);
    if (stage === 'break') return t('mediaControl.break', { name, set: place.set + 1 });
    const title = place.sets > 1 ? 'titleInSets' : 'title';
    return t(`mediaControl.${title}`, { name, phase: t(`mediaControl.${stage}`), ...place });
};

/** Android's control comes with the foreground service, without which it allows three minutes. */
export const showControl = (loop: AudioPlayer, run: Run): void => {
    // The artist is the control's second line.
    const artist = t(run.paused ? 'mediaControl.toResume' : 'mediaControl.toPause');
    const lines = { title: titleOf(run), artist };
    // Registering twice can crash, so a control that is shown is only updated.
    if (shown === null) loop.setActiveForLockScreen(true, lines);
    else if (shown !== JSON.stringify(lines)) loop.updateLockScreenMetadata(lines);
    shown = JSON.stringify(lines);
};

export const hideControl = (loop: AudioPlayer): void => {
    if (shown !== null) loop.setActiveForLockScreen(false);
    shown = null;
};
