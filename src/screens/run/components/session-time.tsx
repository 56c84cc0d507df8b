import { memo } from 'react';

import { sessionSecondsLeft } from '@/domain/clock-face';
import { formatTotal } from '@/domain/durations';
import { t } from '@/locale/i18n';
import { useRun } from '@/stores/run';

import { grown, placedAt, type Rect } from '../layout/rect';
import { timeTemplate } from '../time-template';
import { Text, View } from './plain';

const CAPTION = t('run.left');
const spokenTime = timeTemplate('run.spokenSessionTime');

/** The text may use this much of the gaps beside its place. */
const OVERHANG = 10;

/** How long until the double gong. */
export const SessionTime = memo<{ frame: Rect; ink: string }>(function SessionTime({ frame, ink }) {
    const time = formatTotal(useRun(({ run }) => (run ? sessionSecondsLeft(run) : 0)));
    const text = { color: ink, fontWeight: '700', textAlign: 'center' } as const;
    const fontSize = frame.height * Math.min(0.29, 1.75 / time.length);

    return (
        <View
            accessible
            role="timer"
            aria-label={spokenTime(time)}
            testID="run-session-time"
            style={{ ...placedAt(grown(frame, OVERHANG)), justifyContent: 'center' }}
        >
            <Text
                allowFontScaling={false}
                style={{ ...text, fontSize, fontVariant: ['tabular-nums'] }}
            >
                {time}
            </Text>
            <Text allowFontScaling={false} style={{ ...text, fontSize: frame.height * 0.18 }}>
                {CAPTION}
            </Text>
        </View>
    );
});
