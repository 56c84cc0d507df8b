import { memo } from 'react';

import { useAnnouncement } from '@/components/primitives/use-announcement';
import type { LivePhase } from '@/domain/schedule';
import { t } from '@/locale/i18n';

import { Text, View } from './plain';

interface RunStatusProps {
    phase: LivePhase;
    round: number;
    rounds: number;
    paused: boolean;
    warning: boolean;
}

const SPECK = { position: 'absolute', width: 1, height: 1, overflow: 'hidden' } as const;
const UNSEEN = { color: 'transparent' };

const wordsFor = ({ phase, round, rounds, paused, warning }: RunStatusProps): string => {
    if (warning && !paused) return t('run.spokenWarning');
    const position = t('run.spokenPhase', { word: t(`run.${phase}`), round, rounds });
    return paused ? `${t('run.paused')}, ${position}` : position;
};

/**
 * Tells a screen reader each phase, pause and warning once. It is apart from the header, which
 * moves when the clock changes its face: Android reads a live region again if anything in it moves.
 */
export const RunStatus = memo<RunStatusProps>(function RunStatus(props) {
    const spoken = wordsFor(props);
    useAnnouncement(spoken);
    return (
        <View
            accessible
            role="status"
            aria-live="polite"
            aria-label={spoken}
            testID="run-status"
            style={SPECK}
        >
            {/* A browser announces a live region's text, not its label. */}
            <Text style={UNSEEN}>{spoken}</Text>
        </View>
    );
});
