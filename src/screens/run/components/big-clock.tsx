import type { FC } from 'react';
import { View } from 'react-native';

import { secondsShown } from '@/domain/clock-face';
import { formatClock } from '@/domain/durations';
import { t } from '@/locale/i18n';
import { useRun } from '@/stores/run';

import type { ClockLayout } from '../clock-layout';
import { placedAt } from '../run-layout';
import { ClockDigit } from './clock-digit';

interface BigClockProps {
    layout: ClockLayout;
    ink: string;
    outlined: boolean;
}

/** A screen reader reads the time when it is asked to. It is no live region. */
export const BigClock: FC<BigClockProps> = ({ layout, ink, outlined }) => {
    const time = formatClock(useRun(({ run }) => (run ? secondsShown(run) : 0)));
    const characters = time.padStart(layout.cells.length);

    return (
        <View
            accessible
            role="timer"
            aria-label={t('run.spokenTime', { time })}
            testID="run-clock"
            style={placedAt(layout.frame)}
        >
            {layout.cells.map((cell, index) => (
                <ClockDigit
                    key={index}
                    character={characters.charAt(index)}
                    cell={cell}
                    ink={ink}
                    outlined={outlined}
                />
            ))}
        </View>
    );
};
