import { StatusBar } from 'expo-status-bar';
import type { FC } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useRun } from '@/stores/run';
import { useSaveFailed } from '@/stores/saving';
import { PAUSED_LOOKS, PHASE_LOOKS } from '@/theme/run-colors';

import { controlsOf, UNDO_ID } from '../controls';
import { usePressed } from '../hooks/use-run-touch';
import { grown } from '../layout/rect';
import type { RunLayout } from '../layout/run-layout';
import { slowFactsOf } from '../slow-facts';
import { BigClock } from './big-clock';
import { PauseButton } from './pause-button';
import { PhaseColor } from './phase-color';
import { PresetCaption } from './preset-caption';
import { RoundStrip } from './round-strip';
import { RunButton } from './run-button';
import { RunHeader } from './run-header';
import { RunStatus } from './run-status';
import { SaveFailedToast } from './save-failed-toast';
import { SessionTime } from './session-time';
import { TapHint } from './tap-hint';

interface RunFaceProps {
    layout: RunLayout;
    isOnItsSide: boolean;
}

/** Text in Undo's place may use this much of the gaps beside it. */
const OVERHANG = 10;

/** Everything that Run shows, from the back to the front. */
export const RunFace: FC<RunFaceProps> = ({ layout, isOnItsSide }) => {
    const facts = useRun(useShallow(slowFactsOf));
    const saveFailed = useSaveFailed();
    const heldUndo = usePressed((pressed) => pressed?.id === UNDO_ID && pressed);
    if (!facts) return null;

    const { skip, undo, end, retry } = controlsOf(facts, layout, saveFailed);
    const { preset, phase, round, rounds, sets, paused, warning } = facts;
    const face = layout.faces[facts.faceName];
    const header = paused ? face.pausedHeader : face.header;
    const look = (paused ? PAUSED_LOOKS : PHASE_LOOKS)[phase];
    const { ink, statusBar, backdrop } = look;
    const caption = phase === 'prep' && face.caption;
    const showsSet = sets > 1 && !(caption && face.captionHidesSet);
    const shownUndo = undo || heldUndo;
    const middle = grown(layout.controls.undo, OVERHANG);

    return (
        <>
            {/* On its side, a phone's digits are limited by the height that the bar would take. */}
            <StatusBar style={statusBar} hidden={isOnItsSide} />
            <PhaseColor colors={backdrop} />
            <PauseButton paused={paused} />
            <RunStatus {...facts} />
            <RunHeader facts={facts} areas={header} look={look} showsSet={showsSet} />
            <RoundStrip
                round={round}
                rounds={rounds}
                rect={face.strip}
                ink={ink}
                hidden={paused && !face.keepsStripWhilePaused}
            />
            <BigClock face={face} ink={ink} outlined={warning} />
            {caption && (
                <PresetCaption rect={caption} side={header.roundSide} preset={preset} ink={ink} />
            )}
            <RunButton {...skip} />
            {shownUndo ? (
                <RunButton {...shownUndo} />
            ) : phase === 'prep' ? (
                <TapHint rect={middle} ink={ink} paused={paused} />
            ) : (
                <SessionTime rect={middle} ink={ink} />
            )}
            <RunButton {...end} />
            {retry && <SaveFailedToast rect={face.toast} retry={retry} />}
        </>
    );
};
