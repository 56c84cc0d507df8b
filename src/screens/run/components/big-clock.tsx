import { memo, useMemo } from 'react';

import { View } from '@/components/primitives/plain';
import { secondsShown } from '@/domain/clock-face';
import { formatClock } from '@/domain/durations';
import { t } from '@/locale/i18n';
import { useRun } from '@/stores/run';

import { around, placedAt } from '../layout/rect';
import type { Face } from '../layout/face';
import { ClockCharacter } from './clock-character';

interface BigClockProps {
    face: Face;
    ink: string;
    outlined: boolean;
}

/** It is no live region: a screen reader reads the time only when it is asked to. */
export const BigClock = memo<BigClockProps>(function BigClock({ face, ink, outlined }) {
    const time = formatClock(useRun(({ run }) => (run ? secondsShown(run) : 0)));
    const { smallCells, largeCells } = face;
    const cells = useMemo(() => [...smallCells, ...largeCells], [smallCells, largeCells]);
    const rect = useMemo(() => around(cells), [cells]);
    const characters = time.slice(0, smallCells.length) + time.slice(-largeCells.length);

    return (
        <View
            accessible
            role="timer"
            aria-label={t('run.spokenTime', { time })}
            testID="run-clock"
            style={placedAt(rect)}
        >
            {cells.map((cell, index) => (
                <ClockCharacter
                    // Counted from the right, so that the same views draw every face.
                    key={cells.length - index}
                    character={characters.charAt(index)}
                    cell={cell}
                    parent={rect}
                    ink={ink}
                    outlined={outlined && index >= smallCells.length}
                />
            ))}
        </View>
    );
});
