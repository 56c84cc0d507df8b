import { memo } from 'react';

import { Text, View } from '@/components/primitives/plain';
import { sessionSecondsLeft } from '@/domain/clock-face';
import { formatTotal } from '@/domain/durations';
import { t } from '@/locale/i18n';
import { useRun } from '@/stores/run';

import { placedAt, type Rect } from '../layout/rect';

/** How long until the double gong. */
export const SessionTime = memo<{ rect: Rect; ink: string }>(function SessionTime({ rect, ink }) {
    const time = formatTotal(useRun(({ run }) => (run ? sessionSecondsLeft(run) : 0)));
    const text = { color: ink, fontWeight: '700', textAlign: 'center' } as const;
    const fontSize = rect.height * Math.min(0.23, 1.37 / time.length);

    return (
        <View
            accessible
            role="timer"
            aria-label={t('run.spokenSessionTime', { time })}
            testID="run-session-time"
            style={{ ...placedAt(rect), justifyContent: 'center' }}
        >
            <Text
                allowFontScaling={false}
                style={{ ...text, fontSize, fontVariant: ['tabular-nums'] }}
            >
                {time}
            </Text>
            <Text allowFontScaling={false} style={{ ...text, fontSize: rect.height * 0.14 }}>
                {t('run.left')}
            </Text>
        </View>
    );
});
