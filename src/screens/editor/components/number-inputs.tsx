import { useState, type FC } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Field } from '@/components/forms/field';
import { t } from '@/locale/i18n';

import type { DraftField } from '../hooks/use-draft-field';
import { ChipRow } from './chip-row';
import { Stepper } from './stepper';

export type Length = 'workSec' | 'restSec';

const CHIPS = {
    workSec: [20, 30, 60, 120, 180, 300],
    restSec: [0, 10, 20, 30, 45, 60],
    signalSec: [0, 15, 30, 60, 90],
};

const styles = StyleSheet.create((theme) => ({
    steppers: { flexDirection: 'row', gap: theme.units(4) },
}));

export const RoundsInput: FC<DraftField<'rounds'>> = ({ name, value, onChange }) => (
    <Field label={t('editor.rounds')}>
        <Stepper dial="count" {...{ name, value, onChange }} />
    </Field>
);

export const LengthInput: FC<DraftField<Length>> = ({ name, value, onChange }) => (
    <Field label={t(`editor.${name}`)}>
        <View style={styles.steppers}>
            <Stepper dial="minutes" {...{ name, value, onChange }} />
            <Stepper dial="secondsOfMinute" {...{ name, value, onChange }} />
        </View>
        <ChipRow choices={CHIPS[name]} {...{ name, value, onChange }} />
    </Field>
);

export const WarningInput: FC<DraftField<'warningSec'>> = ({ anchor, problem, ...field }) => (
    <Field ref={anchor} label={t('editor.warningSec')} problem={problem}>
        <Stepper dial="seconds" {...field} />
    </Field>
);

export const PrepInput: FC<DraftField<'prepSec'>> = ({ name, value, onChange }) => (
    <Field label={t('editor.prepSec')}>
        <Stepper dial="seconds" {...{ name, value, onChange }} />
    </Field>
);

export const SignalInput: FC<DraftField<'signalSec'>> = ({ anchor, problem, ...field }) => {
    // A stored value that is not one of the usual ones gets a chip too, for the whole edit.
    const [choices] = useState(() =>
        [...new Set([...CHIPS.signalSec, field.value])].sort((a, b) => a - b),
    );
    return (
        <Field ref={anchor} label={t('editor.signalSec')} problem={problem}>
            <ChipRow choices={choices} {...field} />
        </Field>
    );
};
