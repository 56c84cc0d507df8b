import { useCallback } from 'react';
import { useController, type Control } from 'react-hook-form';
import type { View } from 'react-native';

import { useFormScroller } from '@/components/layout/form-scroll';
import { sizeLimit } from '@/domain/characters';
import { LIMITS, NAME_LIMIT, type Draft, type PresetProblem } from '@/domain/preset';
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

/** The fields that are measured against another, and are checked again when it changes. */
const RULES: Partial<Record<keyof Draft, { deps: (keyof Draft)[] }>> = {
    rounds: { deps: ['sets'] },
    workSec: { deps: ['warningSec', 'signalSec'] },
};

const IN_MESSAGES = { limit: NAME_LIMIT, size: sizeLimit(NAME_LIMIT), rounds: LIMITS.rounds.max };

export const useDraftField = <Name extends keyof Draft>(
    control: DraftControl,
    name: Name,
): DraftField<Name> => {
    const { reveal } = useFormScroller();
    const { field, fieldState } = useController({ control, name, rules: RULES[name] });
    const { value, onChange, ref: register } = field;
    const problem = fieldState.error?.message as PresetProblem | undefined;

    return {
        name,
        value: value as Draft[Name],
        onChange,
        problem: problem ? t(`editor.problems.${problem}`, IN_MESSAGES) : null,
        anchor: useCallback((view) => register({ focus: () => reveal(view) }), [register, reveal]),
    };
};
