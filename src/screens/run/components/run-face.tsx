import { StatusBar } from 'expo-status-bar';
import type { FC } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { secondsShown } from '@/domain/clock-face';
import { inWarning, isLastPhase, type Run } from '@/domain/run';
import type { LivePhase } from '@/domain/schedule';
import { t } from '@/locale/i18n';
import { endRun, skipPhase, undoSkip } from '@/services/run-driver';
import { useRun } from '@/stores/run';
import { useSaveFailed } from '@/stores/saving';
import { PAUSED_LOOK, PHASE_LOOKS, RUN_COLORS } from '@/theme/run-colors';

import { usePress, type ControlName, type Press } from '../hooks/use-run-touch';
import { faceAt, type FaceName, type RunLayout } from '../layout/run-layout';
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

/** What changes only a few times a round. The parts that show the time follow it themselves. */
interface SlowFacts {
    preset: Run['preset'];
    phase: LivePhase;
    round: number;
    paused: boolean;
    warning: boolean;
    isLastRound: boolean;
    faceName: FaceName;
}

const slowFactsOf = (run: Run | null): SlowFacts | null =>
    !run || run.phase === 'done'
        ? null
        : {
              preset: run.preset,
              phase: run.phase,
              round: run.round,
              paused: run.paused,
              warning: inWarning(run),
              isLastRound: isLastPhase(run),
              faceName: faceAt(secondsShown(run)),
          };

const WORDS = {
    prep: t('run.prep'),
    work: t('run.work'),
    rest: t('run.rest'),
    paused: t('run.paused'),
    skip: t('run.skip'),
    holdToSkip: t('run.holdToSkip'),
    undo: t('run.undo'),
    end: t('run.end'),
};

const skipCurrentPhase = (): void => {
    const { run } = useRun.getState();
    if (run) skipPhase(run);
};

/** Everything that Run shows, from the back to the front. */
export const RunFace: FC<{ layout: RunLayout; isOnItsSide: boolean }> = ({
    layout: { faces, controls },
    isOnItsSide,
}) => {
    const facts = useRun(useShallow(({ run }) => slowFactsOf(run)));
    const canUndo = useRun(({ unskipped }) => unskipped !== null);
    const saveFailed = useSaveFailed();
    const press = usePress();
    if (!facts) return null;

    const { preset, phase, round, paused, warning, isLastRound } = facts;
    const face = faces[facts.faceName];
    const header = paused ? face.pausedHeader : face.header;
    const { ink, statusBar } = paused ? PAUSED_LOOK : PHASE_LOOKS[phase];
    const position = { round, rounds: preset.rounds };
    const pressOn = (name: ControlName): Press | null => (press?.name === name ? press : null);

    return (
        <>
            {/* On its side, a phone's digits are limited by the height that the bar would take. */}
            <StatusBar style={statusBar} hidden={isOnItsSide} />
            <PhaseColor colors={PHASE_LOOKS[phase][paused ? 'dimmed' : 'backdrop']} />
            <PauseButton paused={paused} />
            <RunStatus {...position} phase={phase} paused={paused} warning={warning} />
            <RunHeader
                {...position}
                areas={header}
                ink={ink}
                word={WORDS[paused ? 'paused' : phase]}
                paused={paused}
                isLastRound={isLastRound}
            />
            <RoundStrip
                {...position}
                frame={face.strip}
                ink={ink}
                hidden={paused && !face.keepsStripWhilePaused}
            />
            <BigClock face={face} ink={ink} outlined={warning} />
            {phase === 'prep' && face.preset && (
                <PresetCaption
                    frame={face.preset}
                    side={header.roundSide}
                    preset={preset}
                    ink={ink}
                />
            )}
            <RunButton
                frame={controls.skip}
                label={isLastRound ? WORDS.holdToSkip : WORDS.skip}
                testID="run-skip"
                press={pressOn('skip')}
                onActivate={skipCurrentPhase}
            />
            {canUndo ? (
                <RunButton
                    frame={controls.undo}
                    label={WORDS.undo}
                    testID="run-undo"
                    colors={RUN_COLORS.offer}
                    press={pressOn('undo')}
                    onActivate={undoSkip}
                />
            ) : (
                <SessionTime frame={controls.undo} ink={ink} />
            )}
            <RunButton
                frame={controls.end}
                label={WORDS.end}
                testID="run-end"
                press={pressOn('end')}
                onActivate={endRun}
            />
            {saveFailed && <SaveFailedToast face={face} press={pressOn('retry')} />}
        </>
    );
};
