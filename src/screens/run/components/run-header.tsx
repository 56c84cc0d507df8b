import type { FC } from 'react';
import type { ViewStyle } from 'react-native';

import { View } from '@/components/primitives/plain';
import { t } from '@/locale/i18n';
import { RUN_COLORS, type Look } from '@/theme/run-colors';

import { layOutHeader, type HeaderAreas, type HeaderWords } from '../layout/header-layout';
import { grown, placedAt, type Rect } from '../layout/rect';
import type { SlowFacts } from '../slow-facts';
import { InkText } from './ink-text';

interface RunHeaderProps {
    facts: SlowFacts;
    areas: HeaderAreas;
    look: Look;
    showsSet: boolean;
}

const wordsOf = ({ stage, round, rounds, set, sets, paused }: SlowFacts): HeaderWords => ({
    word: t(paused ? 'run.paused' : `run.${stage}`),
    set: stage === 'break' ? t('run.nextSet', { set: set + 1 }) : t('run.set', { set, sets }),
    label: `${t('run.round')} `,
    number: `${round}`,
    total: ` / ${rounds}`,
});

const plateAt = (rect: Rect, padding: number, backgroundColor?: string): ViewStyle => ({
    ...placedAt(rect),
    borderRadius: 1.5 * padding,
    backgroundColor,
});

/** The phase as a word, the set, and "Round n / N". On a card, the round is not read as minutes. */
export const RunHeader: FC<RunHeaderProps> = ({ facts, areas, look, showsSet }) => {
    const words = wordsOf(facts);
    const layout = layOutHeader(areas, words);
    const { plateMargin, roundPadding, isCard } = areas;
    const card = facts.isLastRound ? look.lastCard : isCard ? look.card : null;
    const { fill, ink } = RUN_COLORS.pausedPlate;

    return (
        <>
            {facts.paused && (
                <View style={plateAt(grown(layout.word, plateMargin), plateMargin, fill)} />
            )}
            <InkText testID="run-phase" ink={layout.word} color={facts.paused ? ink : look.ink}>
                {words.word}
            </InkText>
            {showsSet && (
                <InkText testID="run-set" ink={layout.set} color={look.ink}>
                    {words.set}
                </InkText>
            )}
            <View
                accessible
                testID="run-round"
                style={plateAt(layout.plate, roundPadding, card?.fill)}
            >
                {(['label', 'number', 'total'] as const).map((part) => (
                    <InkText
                        key={part}
                        ink={layout[part]}
                        parent={layout.plate}
                        color={(card ?? look).ink}
                    >
                        {words[part]}
                    </InkText>
                ))}
            </View>
        </>
    );
};
