import type { FC } from 'react';
import type { ViewStyle } from 'react-native';

import { t } from '@/locale/i18n';
import { RUN_COLORS } from '@/theme/run-colors';

import { layOutHeader, type HeaderAreas } from '../layout/header-layout';
import { grown, placedAt, type Rect } from '../layout/rect';
import type { SlowFacts } from '../slow-facts';
import { InkText } from './ink-text';
import { View } from './plain';

interface RunHeaderProps {
    areas: HeaderAreas;
    ink: string;
    facts: SlowFacts;
}

/** The phase as a word, and "Round n / N". A plate makes a pause or the last round show from afar. */
export const RunHeader: FC<RunHeaderProps> = ({ areas, ink, facts }) => {
    const { preset, phase, round, paused, isLastRound } = facts;
    const word = t(paused ? 'run.paused' : `run.${phase}`);
    const words = {
        word,
        label: `${t('run.round')} `,
        number: `${round}`,
        total: ` / ${preset.rounds}`,
    };
    const layout = layOutHeader(areas, words);
    const plate = (rect: Rect, backgroundColor?: string): ViewStyle => ({
        ...placedAt(rect),
        borderRadius: 1.5 * areas.plateMargin,
        backgroundColor,
    });
    const roundPlate = grown(layout.round, areas.plateMargin);

    return (
        <>
            {paused && (
                <View
                    style={plate(grown(layout.word, areas.plateMargin), RUN_COLORS.pausedPlate)}
                />
            )}
            <InkText testID="run-phase" ink={layout.word} color={paused ? RUN_COLORS.onPlate : ink}>
                {word}
            </InkText>
            <View
                accessible
                testID="run-round"
                style={plate(roundPlate, isLastRound ? RUN_COLORS.lastRoundPlate : undefined)}
            >
                {(['label', 'number', 'total'] as const).map((part) => (
                    <InkText
                        key={part}
                        ink={layout[part]}
                        parent={roundPlate}
                        color={isLastRound ? RUN_COLORS.onPlate : ink}
                    >
                        {words[part]}
                    </InkText>
                ))}
            </View>
        </>
    );
};
