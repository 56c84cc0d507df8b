import { useController, type ControllerRenderProps } from 'react-hook-form';
import type { View } from 'react-native';

import { useFormScroll } from '@/components/layout/form-scroll';
import { formatClock } from '@/domain/durations';
import { LIMITS, NAME_LIMIT, type Draft, type PresetProblem } from '@/domain/preset';
import { t } from '@/locale/i18n';

export type FieldName = Exclude<keyof Draft, 'category'>;

interface DraftField<Name extends FieldName> {
    label: string;
    value: Draft[Name];
    onChange: ControllerRenderProps['onChange'];
    problem: string | undefined;
    /** For the view around the field, so that a refused Save can scroll to it. */
    anchor: (view: View | null) => void;
}

const describe = (name: FieldName, problem: PresetProblem): string => {
    if (name === 'name') return t(`editor.problems.${problem}`, { limit: NAME_LIMIT });
    const show = name === 'rounds' ? String : formatClock;
    return t(`editor.problems.${problem}`, {
        field: t(`editor.${name}`),
        min: show(LIMITS[name].min),
        max: show(LIMITS[name].max),
    });
};

export const useDraftField = <Name extends FieldName>(name: Name): DraftField<Name> => {
    const { reveal } = useFormScroll();
    const { field, fieldState } = useController<Draft, Name>({
        name,
        // The warning is measured against the work, so a change to the work checks it again.
        rules: name === 'workSec' ? { deps: ['warningSec'] } : undefined,
    });
    const problem = fieldState.error?.message as PresetProblem | undefined;

    return {
        label: t(`editor.${name as FieldName}`),
        value: field.value as Draft[Name],
        onChange: field.onChange,
        problem: problem && describe(name, problem),
        anchor: (view) => field.ref({ focus: () => reveal(view) }),
    };
};
