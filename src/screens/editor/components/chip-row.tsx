import type { FC, ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/primitives/app-text';
import { Touchable } from '@/components/primitives/touchable';
import { formatClock } from '@/domain/durations';
import { t } from '@/locale/i18n';
import { TOUCH_TARGET } from '@/theme/themes';

import { LARGEST_TEXT, useFieldRoom } from '../hooks/use-field-room';

interface ChipRowProps {
    name: 'workSec' | 'restSec' | 'signalSec';
    /** In seconds. */
    choices: readonly number[];
    /** The choice that is half of the work, and says so. */
    half?: number;
    value: number;
    onChange: (seconds: number) => void;
}

/** Where the chips do not fit on one line. */
const CHIPS_PER_LINE = 3;

const CAPTION = { fontSize: 11, lineHeight: 12 };
const TIME = { fontSize: 15, lineHeight: 18, fontWeight: '700' } as const;

const styles = StyleSheet.create((theme) => ({
    row: (wraps: boolean) => ({
        flexDirection: 'row',
        flexWrap: wraps ? 'wrap' : 'nowrap',
        justifyContent: wraps ? 'flex-start' : 'space-between',
        gap: wraps ? theme.units(0.5) : 0,
    }),
    // The gaps are what is left over, so six chips still get 48 pt each on the narrowest phone.
    chip: (chosen: boolean, perLine: number) => ({
        width: `${100 / perLine - 1}%`,
        minWidth: theme.touchTarget,
        height: theme.touchTarget,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: theme.radius.pill,
        backgroundColor: theme.colors[chosen ? 'text' : 'surface'],
    }),
}));

/** Common lengths, one tap each. */
export const ChipRow: FC<ChipRowProps> = ({ name, choices, half, value, onChange }) => {
    const field = t(`editor.${name}`);
    const wraps = useFieldRoom().width < choices.length * TOUCH_TARGET;

    const chip = (seconds: number): ReactElement => {
        const chosen = seconds === value;
        const time = name === 'signalSec' && seconds === 0 ? t('editor.off') : formatClock(seconds);
        return (
            <Touchable
                key={seconds}
                role="radio"
                aria-checked={chosen}
                // VoiceOver does not read a group's name, so each chip says which field it sets.
                aria-label={t(seconds === half ? 'editor.halfChip' : 'editor.chip', {
                    field,
                    time,
                })}
                testID={`editor-${name}-${seconds}`}
                onPress={() => onChange(seconds)}
                style={styles.chip(chosen, wraps ? CHIPS_PER_LINE : choices.length)}
            >
                {seconds === half && (
                    <AppText
                        kind="tag"
                        tone={chosen ? 'onInverse' : 'muted'}
                        maxFontSizeMultiplier={LARGEST_TEXT}
                        style={CAPTION}
                    >
                        {t('editor.half')}
                    </AppText>
                )}
                <AppText
                    tone={chosen ? 'onInverse' : 'text'}
                    numberOfLines={1}
                    adjustsFontSizeToFit
                    maxFontSizeMultiplier={LARGEST_TEXT}
                    style={TIME}
                >
                    {time}
                </AppText>
            </Touchable>
        );
    };

    return (
        <View role="radiogroup" aria-label={field} style={styles.row(wraps)}>
            {choices.map(chip)}
        </View>
    );
};
