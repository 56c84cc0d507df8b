import type { FC, ReactElement } from 'react';
import { Text, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Touchable } from '@/components/primitives/touchable';
import { twoDigits } from '@/domain/durations';
import { keepWithinLimits, type SteppedField } from '@/domain/preset';
import { t } from '@/locale/i18n';

import { useHoldToRepeat, type Direction } from '../hooks/use-hold-to-repeat';

const HELD_SECONDS = 5;

interface Dial {
    unit?: 'minutes' | 'seconds';
    show: (value: number) => string;
    move: (value: number, direction: Direction, held: boolean) => number;
}

/** Held seconds land on the fives, whichever second they start from. */
const moveSeconds: Dial['move'] = (value, direction, held) => {
    if (!held) return value + direction;
    const round = direction > 0 ? Math.floor : Math.ceil;
    return (round(value / HELD_SECONDS) + direction) * HELD_SECONDS;
};

/** The part of a field's value that a stepper shows and moves. */
const DIALS = {
    count: { show: String, move: (value, direction) => value + direction },
    minutes: {
        unit: 'minutes',
        show: (value) => String(Math.floor(value / 60)),
        move: (value, direction) => value + direction * 60,
    },
    secondsOfMinute: { unit: 'seconds', show: (value) => twoDigits(value % 60), move: moveSeconds },
    seconds: { unit: 'seconds', show: String, move: moveSeconds },
} satisfies Record<string, Dial>;

interface StepperProps {
    name: SteppedField;
    dial: keyof typeof DIALS;
    value: number;
    onChange: (value: number) => void;
}

// The Editor has seven of these, so the signs are text: an SVG icon costs several views.
const styles = StyleSheet.create((theme) => ({
    pill: {
        width: '100%',
        flexShrink: 1,
        flexDirection: 'row',
        alignItems: 'center',
        height: theme.units(14),
        paddingHorizontal: theme.units(1),
        borderRadius: theme.radius.pill,
        backgroundColor: theme.colors.surface,
    },
    button: {
        width: theme.touchTarget,
        height: theme.touchTarget,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: theme.radius.pill,
        backgroundColor: theme.colors.raised,
    },
    sign: (atLimit: boolean) => ({
        fontSize: 26,
        fontWeight: '600',
        color: theme.colors[atLimit ? 'trackOff' : 'text'],
    }),
    // Where the unit does not fit beside the number, it wraps under it.
    reading: {
        flex: 1,
        fontSize: 14,
        lineHeight: 20,
        textAlign: 'center',
        color: theme.colors.muted,
    },
    number: { fontSize: 20, fontWeight: '700', color: theme.colors.text },
}));

export const Stepper: FC<StepperProps> = ({ name, dial, value, onChange }) => {
    const { unit, show, move }: Dial = DIALS[dial];
    const stepped = (direction: Direction, held: boolean): number =>
        keepWithinLimits(name, move(value, direction, held));
    const pressProps = useHoldToRepeat((direction, held) => onChange(stepped(direction, held)));

    const field = t(`editor.${name}`);
    const what = unit ? t(`editor.spokenUnits.${unit}`, { field }) : field;
    const testID = unit ? `editor-${name}-${unit}` : `editor-${name}`;

    const button = (direction: Direction): ReactElement => (
        <Touchable
            {...pressProps(direction)}
            aria-label={t(direction > 0 ? 'editor.more' : 'editor.less', { what })}
            accessibilityValue={{ text: show(value) }}
            testID={`${testID}-${direction > 0 ? 'plus' : 'minus'}`}
            style={styles.button}
        >
            <Text allowFontScaling={false} style={styles.sign(stepped(direction, false) === value)}>
                {direction > 0 ? '+' : '−'}
            </Text>
        </Touchable>
    );

    return (
        <View style={styles.pill}>
            {button(-1)}
            <Text maxFontSizeMultiplier={1.3} style={styles.reading}>
                <Text testID={testID} style={styles.number}>
                    {show(value)}
                </Text>
                {unit && ` ${t(`editor.units.${unit}`)}`}
            </Text>
            {button(1)}
        </View>
    );
};
