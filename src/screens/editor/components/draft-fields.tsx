import type { FC, PropsWithChildren, Ref } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { CategoryField } from '@/components/forms/category-field';
import { Field, type FieldProps } from '@/components/forms/field';
import { TextField } from '@/components/forms/text-field';
import { twoDigits } from '@/domain/durations';
import type { Draft } from '@/domain/preset';
import { t } from '@/locale/i18n';

import { useDraftField } from '../hooks/use-draft-field';
import { PlusMinus } from './plus-minus';

const DURATIONS = ['workSec', 'restSec', 'warningSec', 'prepSec'] as const;
const HELD_SECONDS_STEP = 5;

const styles = StyleSheet.create((theme) => ({
    steppers: { flexDirection: 'row', gap: theme.units(2) },
}));

/** A stepper stops only at zero. Past a limit, the field says so and the value stays as it is. */
const stepped = (value: number, by: number): number => (value + by < 0 ? value : value + by);

/** Held seconds land on the fives, whichever second they start from. */
const toNextFive = (seconds: number, direction: 1 | -1): number =>
    (direction > 0 ? Math.floor : Math.ceil)(seconds / HELD_SECONDS_STEP) * HELD_SECONDS_STEP +
    direction * HELD_SECONDS_STEP -
    seconds;

const NameInput: FC = () => {
    const { anchor, onChange, ...field } = useDraftField('name');
    return (
        <View ref={anchor} collapsable={false}>
            <TextField
                {...field}
                testID="editor-name"
                placeholder={t('editor.namePlaceholder')}
                returnKeyType="done"
                onChangeText={onChange}
            />
        </View>
    );
};

const CategoryInput: FC = () => {
    const { value, onChange } = useController<Draft, 'category'>({ name: 'category' }).field;
    return <CategoryField value={value} onChange={onChange} />;
};

const StepperField: FC<PropsWithChildren<FieldProps & { anchor: Ref<View> }>> = ({
    anchor,
    children,
    ...field
}) => (
    <View ref={anchor} collapsable={false}>
        <Field {...field}>
            <View style={styles.steppers}>{children}</View>
        </Field>
    </View>
);

const RoundsInput: FC = () => {
    const { value, onChange, ...field } = useDraftField('rounds');
    return (
        <StepperField {...field}>
            <PlusMinus
                what={field.label}
                shown={String(value)}
                testID="editor-rounds"
                onStep={(direction) => onChange(stepped(value, direction))}
            />
        </StepperField>
    );
};

const DurationInput: FC<{ name: (typeof DURATIONS)[number] }> = ({ name }) => {
    const { value, onChange, ...field } = useDraftField(name);
    const move = (by: number): void => onChange(stepped(value, by));
    return (
        <StepperField {...field}>
            <PlusMinus
                what={t('editor.spokenUnits.minutes', { field: field.label })}
                shown={String(Math.floor(value / 60))}
                unit={t('editor.units.minutes')}
                testID={`editor-${name}-minutes`}
                onStep={(direction) => move(direction * 60)}
            />
            <PlusMinus
                what={t('editor.spokenUnits.seconds', { field: field.label })}
                shown={twoDigits(value % 60)}
                unit={t('editor.units.seconds')}
                testID={`editor-${name}-seconds`}
                onStep={(direction, held) => move(held ? toNextFive(value, direction) : direction)}
            />
        </StepperField>
    );
};

export const DraftFields: FC = () => (
    <>
        <NameInput />
        <CategoryInput />
        <RoundsInput />
        {DURATIONS.map((name) => (
            <DurationInput key={name} name={name} />
        ))}
    </>
);
