import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import { nanoid } from 'nanoid';
import { useCallback, useEffect, useState, type FC } from 'react';
import { useForm, type Resolver } from 'react-hook-form';

import { useBackGuard } from '@/components/navigation/use-back-guard';
import { ConfirmDialog } from '@/components/overlays/question';
import { isBlank } from '@/domain/characters';
import { draftSchema, NEW_DRAFT, type Draft } from '@/domain/preset';
import { unsavedDraftOf } from '@/domain/run';
import { t } from '@/locale/i18n';
import { formatOf } from '@/locale/preset-format';
import { startDraft } from '@/services/run-driver';
import { BUILT_IN_PRESETS } from '@/stores/built-in-presets';
import { savePreset, usePresets } from '@/stores/presets';
import { closeSummary, useRun } from '@/stores/run';

import { EditorPage } from './components/editor-page';

type Params = {
    edit?: string;
    copy?: string;
    /** Reopens the draft of the run that has just ended. */
    after?: 'run' | 'summary';
};
type Stage = 'editing' | 'asking' | 'cancelled' | 'saved';

interface StartingPoint {
    draft: Draft;
    /** Null for a draft that will be a new preset. */
    editedId: string | null;
    /** It has been run but never saved, so it counts as edited. */
    isReturned: boolean;
}

// The schema fills in the fields that an older format lacks, but the form always has them.
const resolver = zodResolver(draftSchema) as Resolver<Draft>;

/**
 * A copy, or an id that no preset of the user's has, opens as a new preset.
 * Nothing is checked yet: a stored name opens even if it would be refused as a new one.
 */
const startingPoint = ({ edit, copy, after }: Params): StartingPoint => {
    const { finished } = useRun.getState();
    const returned = after && finished ? unsavedDraftOf(finished) : null;
    const own = usePresets.getState().presets;
    const edited = own.find(({ id }) => id === (returned?.editedId ?? edit));
    const copied = [...BUILT_IN_PRESETS, ...own].find(({ id }) => id === copy);
    return {
        draft: returned?.draft ?? edited ?? copied ?? NEW_DRAFT,
        editedId: edited?.id ?? null,
        isReturned: returned !== null,
    };
};

/** "Start once" needs no name: the format stands in for one. */
const namedForRun = (draft: Draft): Draft =>
    isBlank(draft.name) ? { ...draft, name: formatOf(draft, 'short') } : draft;

export const PresetEditorScreen: FC = () => {
    const params = useLocalSearchParams<Params>();
    const [{ draft, editedId, isReturned }] = useState(() => startingPoint(params));
    // Made once, so that a second Save stores the same preset.
    const [id] = useState(() => editedId ?? nanoid());
    const [stage, setStage] = useState<Stage>('editing');
    const form = useForm<Draft>({ defaultValues: draft, resolver, mode: 'onChange' });
    const isEdited = form.formState.isDirty || isReturned;
    const isOpen = stage === 'editing' || stage === 'asking';
    useBackGuard(isEdited && isOpen, () => setStage('asking'));

    // This waits for the render that lifts the guard above.
    useEffect(() => {
        if (isOpen) return;
        if (stage === 'cancelled' && params.after === 'summary') return router.replace('/summary');
        router.dismissAll();
        closeSummary();
    }, [isOpen, stage, params.after]);

    const cancel = useCallback(() => setStage(isEdited ? 'asking' : 'cancelled'), [isEdited]);
    const start = useCallback(() => {
        const typed = form.getValues();
        startDraft(draftSchema.parse(namedForRun(typed)), { editedId, typedName: typed.name });
    }, [form, editedId]);
    const save = useCallback(
        (valid: Draft) => {
            savePreset(valid, id);
            setStage('saved');
        },
        [id],
    );

    return (
        <>
            <EditorPage
                form={form}
                title={t(editedId ? 'editor.editTitle' : 'editor.newTitle')}
                onCancel={cancel}
                onStart={start}
                onSave={save}
            />
            {stage === 'asking' && (
                <ConfirmDialog
                    title={t('editor.discardTitle')}
                    message={t('editor.discardMessage')}
                    confirmLabel={t('actions.discard')}
                    cancelLabel={t('editor.keepEditing')}
                    onConfirm={() => setStage('cancelled')}
                    onCancel={() => setStage('editing')}
                />
            )}
        </>
    );
};
