import type { FC } from 'react';
import { Text, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Touchable } from '@/components/primitives/touchable';
import { formatClock } from '@/domain/durations';
import { t } from '@/locale/i18n';

interface ChipRowProps {
    name: 'workSec' | 'restSec' | 'signalSec';
    /** In seconds. */
    choices: readonly number[];
    value: number;
    onChange: (seconds: number) => void;
}

const styles = StyleSheet.create((theme) => ({
    row: { flexDirection: 'row', justifyContent: 'space-between' },
    // The gaps are what is left over, so six chips still get 48 pt each on the narrowest phone.
    chip: (chosen: boolean, count: number) => ({
        width: `${100 / count - 1}%`,
        minWidth: theme.touchTarget,
        height: theme.touchTarget,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: theme.radius.pill,
        backgroundColor: theme.colors[chosen ? 'text' : 'surface'],
    }),
    time: (chosen: boolean) => ({
        fontSize: 15,
        fontWeight: '700',
        color: theme.colors[chosen ? 'onInverse' : 'text'],
    }),
}));

/** Common lengths, one tap each. */
export const ChipRow: FC<ChipRowProps> = ({ name, choices, value, onChange }) => {
    const label = t(`editor.${name}`);
    const show = (seconds: number): string =>
        name === 'signalSec' && seconds === 0 ? t('editor.off') : formatClock(seconds);

    return (
        <View role="radiogroup" aria-label={label} style={styles.row}>
            {choices.map((seconds) => (
                <Touchable
                    key={seconds}
                    role="radio"
                    aria-checked={seconds === value}
                    // VoiceOver does not read a group's name, so each chip says which field it sets.
                    aria-label={`${label} ${show(seconds)}`}
                    testID={`editor-${name}-${seconds}`}
                    onPress={() => onChange(seconds)}
                    style={styles.chip(seconds === value, choices.length)}
                >
                    <Text maxFontSizeMultiplier={1.3} style={styles.time(seconds === value)}>
                        {show(seconds)}
                    </Text>
                </Touchable>
            ))}
        </View>
    );
};
