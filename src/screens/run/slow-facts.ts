import { secondsShown } from '@/domain/clock-face';
import { inWarning, isLastPhase, placeOf, type Place, type Run } from '@/domain/run';
import type { LivePhase } from '@/domain/schedule';
import type { useRun } from '@/stores/run';

import { faceAt, type FaceName } from './layout/face';

export type RunState = ReturnType<typeof useRun.getState>;

/** What changes only a few times a round. The parts that show the time follow it themselves. */
export interface SlowFacts extends Place, Pick<Run, 'preset' | 'paused'> {
    phase: LivePhase;
    warning: boolean;
    isLastRound: boolean;
    canUndo: boolean;
    faceName: FaceName;
}

export const slowFactsOf = ({ run, unskipped }: RunState): SlowFacts | null =>
    !run || run.phase === 'done'
        ? null
        : {
              ...placeOf(run),
              preset: run.preset,
              phase: run.phase,
              paused: run.paused,
              warning: inWarning(run),
              isLastRound: isLastPhase(run),
              canUndo: unskipped !== null,
              faceName: faceAt(secondsShown(run)),
          };
