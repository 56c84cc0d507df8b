import { memo } from 'react';

import { View } from '@/components/primitives/plain';
import { t } from '@/locale/i18n';
import { togglePause } from '@/services/run-driver';

import { FILL } from '../layout/rect';
import { assistiveButton } from './assistive-button';

const WHOLE_SCREEN = { ...FILL, outlineOffset: -4 };

/** It lies under the clock and not around it, because a screen reader cannot look inside a button. */
export const PauseButton = memo<{ paused: boolean }>(function PauseButton({ paused }) {
    return (
        <View
            {...assistiveButton(t(paused ? 'run.resume' : 'run.pause'), togglePause)}
            testID="run-pause"
            style={WHOLE_SCREEN}
        />
    );
});
