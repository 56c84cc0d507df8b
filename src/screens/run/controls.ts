import { t } from '@/locale/i18n';
import { endRun, skipPhase, undoSkip } from '@/services/run-driver';
import { vault } from '@/stores/saving';

import type { Rect } from './layout/rect';
import type { RunLayout } from './layout/run-layout';
import type { RunState, SlowFacts } from './slow-facts';

export const UNDO_ID = 'run-undo';

export interface Control {
    id: string;
    label: string;
    rect: Rect;
    isHold?: boolean;
    /** It comes and goes. */
    isOffer?: boolean;
    /** It gets the state as it was when the finger landed. */
    act: (aimedAt: RunState) => void;
}

/** Run's controls as they are now, for the face to draw and for a touch to work. */
export const controlsOf = (
    { isLastRound, canUndo, faceName }: SlowFacts,
    { controls, faces }: RunLayout,
    saveFailed: boolean,
): Record<'skip' | 'end', Control> & Record<'undo' | 'retry', Control | false> => ({
    skip: {
        id: 'run-skip',
        label: t(isLastRound ? 'run.holdToSkip' : 'run.skip'),
        rect: controls.skip,
        isHold: isLastRound,
        // If the phase runs out under the finger, the next one is spared.
        act: ({ run }) => run && skipPhase(run),
    },
    undo: canUndo && {
        id: UNDO_ID,
        label: t('run.undo'),
        rect: controls.undo,
        isOffer: true,
        act: ({ unskipped }) => undoSkip(unskipped),
    },
    end: { id: 'run-end', label: t('run.end'), rect: controls.end, isHold: true, act: endRun },
    retry: saveFailed && {
        id: 'toast-retry',
        label: t('actions.retry'),
        rect: faces[faceName].retry,
        isOffer: true,
        act: vault.flush,
    },
});
