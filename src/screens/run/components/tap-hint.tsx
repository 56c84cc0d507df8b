import type { FC } from 'react';

import { Text, View } from '@/components/primitives/plain';
import { t } from '@/locale/i18n';

import { placedAt, type Rect } from '../layout/rect';

/** A screen reader has the Pause button instead. */
export const TapHint: FC<{ rect: Rect; ink: string; paused: boolean }> = ({
    rect,
    ink,
    paused,
}) => (
    <View aria-hidden testID="run-hint" style={{ ...placedAt(rect), justifyContent: 'center' }}>
        <Text
            allowFontScaling={false}
            style={{
                color: ink,
                fontSize: rect.width * 0.155,
                fontWeight: '700',
                textAlign: 'center',
            }}
        >
            {t(paused ? 'run.tapToResume' : 'run.tapToPause')}
        </Text>
    </View>
);
