import type { FC } from 'react';
import { Text, View, type TextStyle } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import glyphs from '@assets/glyphs.json';

import { useAnnouncement } from '@/components/primitives/use-announcement';
import type { LivePhase } from '@/domain/schedule';
import { t } from '@/locale/i18n';
import { RUN_COLORS } from '@/theme/run-colors';
import { RUN_FONT, runTextWidth } from '@/theme/run-font';

import type { Rect } from '../clock-layout';
import { placedAt } from '../run-layout';

interface RunHeaderProps {
    frame: Rect;
    ink: string;
    phase: LivePhase;
    round: number;
    rounds: number;
    paused: boolean;
    warning: boolean;
}

/** Of the numerals' size. */
const LABEL_SIZE = 0.5;
const LEAST_GAP = 0.3;
/** Of the header's height. */
const PLATE_MARGIN = 0.14;

const styles = StyleSheet.create({
    line: { position: 'absolute', fontFamily: RUN_FONT, includeFontPadding: false },
    unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0 },
});

/** The phase as a word, and "Round n / N". A screen reader hears each change once. */
export const RunHeader: FC<RunHeaderProps> = ({
    frame,
    ink,
    phase,
    round,
    rounds,
    paused,
    warning,
}) => {
    const word = t(`run.${paused ? 'paused' : phase}`);
    const warns = warning && !paused;
    const position = t('run.spokenPhase', { word: t(`run.${phase}`), round, rounds });
    const spoken = warns ? t('run.spokenWarning') : paused ? `${word}, ${position}` : position;
    useAnnouncement(spoken);

    const label = `${t('run.round')} `;
    const count = t('run.roundCount', { round, rounds });
    const numeralSize = frame.height / glyphs.capHeight;
    const taken =
        (runTextWidth(label) * LABEL_SIZE + runTextWidth(count) + LEAST_GAP) * numeralSize;
    // On a narrow screen the word gives way. The numerals never do.
    const wordSize = Math.max(1, Math.min(numeralSize, (frame.width - taken) / runTextWidth(word)));

    const margin = frame.height * PLATE_MARGIN;
    const plate = {
        x: -margin,
        y: frame.height - wordSize * glyphs.capHeight - margin,
        width: wordSize * runTextWidth(word) + 2 * margin,
        height: wordSize * glyphs.capHeight + 2 * margin,
    };

    // With the font's own line height, the baseline is one ascent down on every platform.
    const onBaseline = (fontSize: number): TextStyle => ({
        color: ink,
        fontSize,
        top: frame.height - glyphs.ascent * fontSize,
    });

    return (
        <View
            accessible
            role="status"
            aria-live="polite"
            aria-label={spoken}
            testID="run-header"
            style={placedAt(frame)}
        >
            {/* From afar, a pause must not pass for get-ready or for the flash. */}
            {paused && (
                <View style={[placedAt(plate), { backgroundColor: ink, borderRadius: margin }]} />
            )}
            <Text
                testID="run-phase"
                allowFontScaling={false}
                style={[
                    styles.line,
                    onBaseline(wordSize),
                    { left: 0 },
                    paused && { color: RUN_COLORS.onPlate },
                ]}
            >
                {word}
            </Text>
            <Text
                testID="run-round"
                allowFontScaling={false}
                style={[styles.line, onBaseline(numeralSize), { right: 0 }]}
            >
                <Text style={{ fontSize: numeralSize * LABEL_SIZE }}>{label}</Text>
                {count}
            </Text>
            {/* A browser announces a live region's text, not its label. */}
            {warns && <Text style={styles.unseen}>{spoken}</Text>}
        </View>
    );
};
