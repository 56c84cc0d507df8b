import { useCallback } from 'react';
import { useController, type Control } from 'react-hook-form';
import type { View } from 'react-native';

import { useReveal } from '@/components/layout/form-scroll';
import { sizeLimit } from '@/domain/characters';
import { NAME_LIMIT, type Draft, type PresetProblem } from '@/domain/preset';
import { t } from '@/locale/i18n';

export type DraftControl = Control<Draft>;

export interface DraftField<Name extends keyof Draft> {
    name: Name;
    value: Draft[Name];
    onChange: (value: Draft[Name]) => void;
    problem: string | null;
    /** For the view around the field, so that a refused Save or Start can scroll to it. */
    anchor: (view: View | null) => void;
}

/** These are measured against the work, so a change to the work checks them again. */
const WORK_RULES = { deps: ['warningSec', 'signalSec'] satisfies (keyof Draft)[] };

export const describeProblem = (problem: PresetProblem): string =>
    t(`editor.problems.${problem}`, { limit: NAME_LIMIT, size: sizeLimit(NAME_LIMIT) });

export const useDraftField = <Name extends keyof Draft>(
    control: DraftControl,
    name: Name,
): DraftField<Name> => {
    const reveal = useReveal();
    const rules = name === 'workSec' ? WORK_RULES : undefined;
    const { field, fieldState } = useController({ control, name, rules });
    const { value, onChange, ref: register } = field;
    const problem = fieldState.error?.message as PresetProblem | undefined;

    return {
        name,
        value: value as Draft[Name],
        onChange,
        problem: problem ? describeProblem(problem) : null,
        anchor: useCallback((view) => register({ focus: () => reveal(view) }), [register, reveal]),
    };
};
