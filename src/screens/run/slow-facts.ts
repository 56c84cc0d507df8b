import { secondsShown } from '@/domain/clock-face';
import { inWarning, isLastPhase, type Run } from '@/domain/run';
import type { LivePhase } from '@/domain/schedule';
import type { useRun } from '@/stores/run';

import { faceAt, type FaceName } from './layout/run-layout';

/** What changes only a few times a round. The parts that show the time follow it themselves. */
export interface SlowFacts extends Pick<Run, 'preset' | 'round' | 'paused'> {
    phase: LivePhase;
    warning: boolean;
    isLastRound: boolean;
    canUndo: boolean;
    faceName: FaceName;
}

export const slowFactsOf = ({
    run,
    unskipped,
}: ReturnType<typeof useRun.getState>): SlowFacts | null =>
    !run || run.phase === 'done'
        ? null
        : {
              preset: run.preset,
              phase: run.phase,
              round: run.round,
              paused: run.paused,
              warning: inWarning(run),
              isLastRound: isLastPhase(run),
              canUndo: unskipped !== null,
              faceName: faceAt(secondsShown(run)),
          };
