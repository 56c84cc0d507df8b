import type { Face, FaceName } from './face';
import { minutesFace } from './minutes-face';
import { onItsSide } from './on-its-side';
import { stageOf, type Arrangement, type Surroundings } from './stage';
import { upright } from './upright';

export interface RunLayout {
    controls: Arrangement['controls'];
    faces: Record<FaceName, Face>;
}

/** Places everything on Run inside the safe area, for each of the clock's faces. */
export const layOutRun = (surroundings: Surroundings): RunLayout => {
    const stage = stageOf(surroundings);
    const isWide = surroundings.width > surroundings.height * 1.2;
    const arrangement = (isWide ? onItsSide : upright)(stage);
    return {
        controls: arrangement.controls,
        faces: {
            tenMinutes: minutesFace(arrangement, stage, '00'),
            minutes: minutesFace(arrangement, stage, '0'),
            seconds: arrangement.seconds,
            lastDigit: arrangement.lastDigit,
        },
    };
};
