import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '../primitives/app-text';
import { Touchable } from '../primitives/touchable';

interface Option<Value> {
    value: Value;
    label: string;
}

interface OptionRowProps<Value> {
    label: string;
    options: readonly Option<Value>[];
    value: Value;
    onChange: (value: Value) => void;
}

const styles = StyleSheet.create((theme) => ({
    row: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        padding: theme.units(1),
        borderRadius: theme.units(7),
        backgroundColor: theme.colors.surface,
    },
    option: (chosen: boolean, isPair: boolean) => ({
        flexGrow: 1,
        // Two are halves. More take the room that their words need.
        minWidth: isPair ? '49%' : theme.touchTarget,
        minHeight: theme.touchTarget,
        paddingHorizontal: theme.units(3),
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: theme.radius.pill,
        backgroundColor: chosen ? theme.colors.text : undefined,
    }),
}));

/** One choice out of a few, all in view. */
export const OptionRow = <Value extends string>({
    label,
    options,
    value,
    onChange,
}: OptionRowProps<Value>): ReactElement => (
    <View role="radiogroup" aria-label={label} style={styles.row}>
        {options.map((option) => {
            const chosen = option.value === value;
            return (
                <Touchable
                    key={option.value}
                    role="radio"
                    aria-checked={chosen}
                    onPress={() => onChange(option.value)}
                    style={styles.option(chosen, options.length === 2)}
                >
                    <AppText kind="strong" tone={chosen ? 'onInverse' : 'muted'}>
                        {option.label}
                    </AppText>
                </Touchable>
            );
        })}
    </View>
);
