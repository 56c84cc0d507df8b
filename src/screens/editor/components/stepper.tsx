import { useState, type FC, type ReactElement } from 'react';
import { Text, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Touchable } from '@/components/primitives/touchable';
import { useAnnouncement } from '@/components/primitives/use-announcement';
import { t } from '@/locale/i18n';

import { DIALS, turnDial, type DialSetting, type Direction } from '../dials';
import { LARGEST_TEXT } from '../hooks/use-field-room';
import { useHoldToRepeat } from '../hooks/use-hold-to-repeat';

interface StepperProps extends DialSetting {
    onChange: (value: number) => void;
}

// The Editor has many of these, so the signs are text: an SVG icon costs several views.
const styles = StyleSheet.create((theme) => ({
    pill: {
        flexDirection: 'row',
        alignItems: 'center',
        minHeight: theme.units(14),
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

export const Stepper: FC<StepperProps> = ({ onChange, ...setting }) => {
    const { name, dial, value } = setting;
    const { unit, show } = DIALS[dial];
    const [wasPressed, setWasPressed] = useState(false);
    const pressProps = useHoldToRepeat((direction, held) => {
        setWasPressed(true);
        onChange(turnDial(setting, direction, held));
    });
    const unitAfter = unit ? ` ${t(`editor.units.${unit}`)}` : '';
    useAnnouncement(wasPressed ? show(value) + unitAfter : null);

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
            <Text
                allowFontScaling={false}
                style={styles.sign(turnDial(setting, direction) === value)}
            >
                {direction > 0 ? '+' : '−'}
            </Text>
        </Touchable>
    );

    return (
        <View style={styles.pill}>
            {button(-1)}
            <Text
                accessibilityLiveRegion="polite"
                maxFontSizeMultiplier={LARGEST_TEXT}
                style={styles.reading}
            >
                <Text testID={testID} style={styles.number}>
                    {show(value)}
                </Text>
                {unitAfter}
            </Text>
            {button(1)}
        </View>
    );
};
