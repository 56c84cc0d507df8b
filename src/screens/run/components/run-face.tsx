import { StatusBar } from 'expo-status-bar';
import type { FC } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useRun } from '@/stores/run';
import { useSaveFailed } from '@/stores/saving';
import { PAUSED_LOOK, PHASE_LOOKS } from '@/theme/run-colors';

import { controlsOf } from '../controls';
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

interface RunFaceProps {
    layout: RunLayout;
    isOnItsSide: boolean;
}

/** Everything that Run shows, from the back to the front. */
export const RunFace: FC<RunFaceProps> = ({ layout, isOnItsSide }) => {
    const facts = useRun(useShallow(slowFactsOf));
    const saveFailed = useSaveFailed();
    if (!facts) return null;

    const { skip, undo, end, retry } = controlsOf(facts, layout, saveFailed);
    const { preset, phase, round, paused, warning } = facts;
    const face = layout.faces[facts.faceName];
    const header = paused ? face.pausedHeader : face.header;
    const { ink, statusBar } = paused ? PAUSED_LOOK : PHASE_LOOKS[phase];

    return (
        <>
            {/* On its side, a phone's digits are limited by the height that the bar would take. */}
            <StatusBar style={statusBar} hidden={isOnItsSide} />
            <PhaseColor colors={PHASE_LOOKS[phase][paused ? 'dimmed' : 'backdrop']} />
            <PauseButton paused={paused} />
            <RunStatus {...facts} />
            <RunHeader facts={facts} areas={header} ink={ink} />
            <RoundStrip
                round={round}
                rounds={preset.rounds}
                rect={face.strip}
                ink={ink}
                hidden={paused && !face.keepsStripWhilePaused}
            />
            <BigClock face={face} ink={ink} outlined={warning} />
            {phase === 'prep' && face.preset && (
                <PresetCaption
                    rect={face.preset}
                    side={header.roundSide}
                    preset={preset}
                    ink={ink}
                />
            )}
            <RunButton {...skip} />
            {undo ? <RunButton {...undo} /> : <SessionTime rect={layout.controls.undo} ink={ink} />}
            <RunButton {...end} />
            {retry && <SaveFailedToast rect={face.toast} retry={retry} />}
        </>
    );
};
