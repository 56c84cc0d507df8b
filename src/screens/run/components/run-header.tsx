import { memo } from 'react';
import type { ViewStyle } from 'react-native';

import { t } from '@/locale/i18n';
import { RUN_COLORS } from '@/theme/run-colors';

import { layOutHeader, type HeaderAreas } from '../layout/header-layout';
import { grown, placedAt, type Rect } from '../layout/rect';
import { InkText } from './ink-text';
import { View } from './plain';

interface RunHeaderProps {
    areas: HeaderAreas;
    ink: string;
    word: string;
    round: number;
    rounds: number;
    paused: boolean;
    isLastRound: boolean;
}

const LABEL = `${t('run.round')} `;

/** The phase as a word, and "Round n / N". A plate makes a pause or the last round show from afar. */
export const RunHeader = memo<RunHeaderProps>(function RunHeader({
    areas,
    ink,
    word,
    round,
    rounds,
    paused,
    isLastRound,
}) {
    const words = { word, label: LABEL, number: `${round}`, total: ` / ${rounds}` };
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
});
