import { useRef, type FC } from 'react';

import { Text, View } from '@/components/primitives/plain';
import { useAnnouncement } from '@/components/primitives/use-announcement';
import { t } from '@/locale/i18n';
import { placeInWords } from '@/locale/place-words';

import { useHomeFocus } from '../hooks/use-home-focus';
import type { SlowFacts } from '../slow-facts';

const SPECK = {
    position: 'absolute',
    width: 1,
    height: 1,
    overflow: 'hidden',
    outlineStyle: 'solid',
    outlineWidth: 0,
} as const;
const UNSEEN = { color: 'transparent' };

const wordsFor = (facts: SlowFacts): string => {
    const { stage, paused, warning } = facts;
    if (warning && !paused) return t('run.spokenWarning');
    const position = t(stage === 'break' ? 'run.spokenBreak' : 'run.spokenPhase', {
        word: t(`run.${stage}`),
        place: placeInWords(facts),
    });
    return paused ? `${t('run.paused')}, ${position}` : position;
};

/**
 * Tells a screen reader each phase, pause and warning once. It is apart from the header, which
 * moves when the clock changes its face: Android reads a live region again if anything in it moves.
 */
export const RunStatus: FC<SlowFacts> = (facts) => {
    const view = useRef<View>(null);
    useHomeFocus(view);
    const spoken = wordsFor(facts);
    useAnnouncement(spoken);
    return (
        <View
            ref={view}
            tabIndex={-1}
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
};
