import { useState, type FC } from 'react';

import { Field } from '@/components/forms/field';
import { useFormScroller } from '@/components/layout/form-scroll';
import { TwoColumns } from '@/components/layout/two-columns';
import { t } from '@/locale/i18n';

import type { DraftField } from '../hooks/use-draft-field';
import { useFieldRoom } from '../hooks/use-field-room';
import { halfwaySignal, signalChoices, USUAL_SIGNALS } from '../signal-choices';
import { ChipRow } from './chip-row';
import { Stepper } from './stepper';

export type Length = 'workSec' | 'restSec' | 'breakSec';

const CHIPS = {
    workSec: [20, 30, 60, 120, 180, 300],
    restSec: [0, 10, 20, 30, 45, 60],
};

export const RoundsInput: FC<DraftField<'rounds'>> = ({ name, value, onChange }) => (
    <Field label={t('editor.rounds')}>
        <Stepper dial="count" {...{ name, value, onChange }} />
    </Field>
);

export const SetsInput: FC<DraftField<'sets'>> = ({ anchor, problem, onChange, ...field }) => {
    const { holdStill } = useFormScroller();
    const change = (sets: number): void => {
        // The break goes with the second set, and leaves the form shorter.
        if (sets === 1) holdStill();
        onChange(sets);
    };
    return (
        <Field ref={anchor} label={t('editor.sets')} problem={problem}>
            <Stepper dial="count" {...field} onChange={change} />
        </Field>
    );
};

export const LengthInput: FC<DraftField<Length>> = ({ name, value, onChange }) => (
    <Field label={t(`editor.${name}`)}>
        <TwoColumns
            sideBySide={useFieldRoom().fitsPair}
            first={<Stepper dial="minutes" {...{ name, value, onChange }} />}
            second={<Stepper dial="secondsOfMinute" {...{ name, value, onChange }} />}
        />
        {name !== 'breakSec' && <ChipRow choices={CHIPS[name]} {...{ name, value, onChange }} />}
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

export const SignalInput: FC<DraftField<'signalSec'> & { workSec: number }> = (props) => {
    const { anchor, problem, workSec, ...field } = props;
    // A signal that is stored, or was half of an earlier work, keeps a chip of its own. The chips
    // change only with the work, and so never under the finger that picks one.
    const [shown, setShown] = useState({ workSec, other: field.value });
    if (shown.workSec !== workSec) {
        setShown({
            workSec,
            other: USUAL_SIGNALS.includes(field.value) ? shown.other : field.value,
        });
    }
    return (
        <Field ref={anchor} label={t('editor.signalSec')} problem={problem}>
            <ChipRow
                choices={signalChoices(workSec, shown.other)}
                half={halfwaySignal(workSec)}
                {...field}
            />
        </Field>
    );
};
