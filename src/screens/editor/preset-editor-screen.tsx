import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import { nanoid } from 'nanoid';
import { useCallback, useEffect, useState, type FC } from 'react';
import { useForm, type Resolver } from 'react-hook-form';

import { useBackGuard } from '@/components/navigation/use-back-guard';
import { ConfirmDialog } from '@/components/overlays/question';
import { isBlank } from '@/domain/characters';
import { draftSchema, NEW_DRAFT, type Draft } from '@/domain/preset';
import { t } from '@/locale/i18n';
import { formatOf } from '@/locale/preset-format';
import { startDraft } from '@/services/run-driver';
import { BUILT_IN_PRESETS } from '@/stores/built-in-presets';
import { savePreset, usePresets } from '@/stores/presets';

import { EditorPage } from './components/editor-page';

type Params = { edit?: string; copy?: string };
type Stage = 'editing' | 'asking' | 'leaving' | 'starting';

// The schema fills in a missing `signalSec`, but the form always has one.
const resolver = zodResolver(draftSchema) as Resolver<Draft>;

/**
 * A copy, or an id that no preset of the user's has, opens as a draft with an id of its own.
 * Nothing is checked yet: a stored name opens even if it would be refused as a new one.
 */
const startingPoint = ({ edit, copy }: Params): { id: string; draft: Draft } => {
    const own = usePresets.getState().presets;
    const edited = own.find(({ id }) => id === edit);
    const source = edited ?? [...BUILT_IN_PRESETS, ...own].find(({ id }) => id === copy);
    return { id: edited?.id ?? nanoid(), draft: source ?? NEW_DRAFT };
};

/** Start needs no name: the format stands in for one. */
const namedForRun = (draft: Draft): Draft =>
    isBlank(draft.name) ? { ...draft, name: formatOf(draft, 'short') } : draft;

export const PresetEditorScreen: FC = () => {
    const params = useLocalSearchParams<Params>();
    const [{ id, draft }] = useState(() => startingPoint(params));
    const [stage, setStage] = useState<Stage>('editing');
    const form = useForm<Draft>({
        defaultValues: draft,
        resolver,
        mode: 'onChange',
    });
    const { isDirty } = form.formState;
    const isOpen = stage === 'editing' || stage === 'asking';
    useBackGuard(isDirty && isOpen, () => setStage('asking'));

    // This waits for the render that lifts the guard above. The Editor closes before Run opens,
    // so that nothing leads back to it afterwards.
    useEffect(() => {
        if (isOpen) return;
        router.dismissAll();
        if (stage === 'starting') startDraft(draftSchema.parse(namedForRun(form.getValues())));
    }, [isOpen, stage, form]);

    const cancel = useCallback(() => setStage(isDirty ? 'asking' : 'leaving'), [isDirty]);
    const start = useCallback(() => setStage('starting'), []);
    const save = useCallback(
        (valid: Draft) => {
            savePreset(valid, id);
            setStage('leaving');
        },
        [id],
    );

    return (
        <>
            <EditorPage
                form={form}
                title={t(id === params.edit ? 'editor.editTitle' : 'editor.newTitle')}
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
                    onConfirm={() => setStage('leaving')}
                    onCancel={() => setStage('editing')}
                />
            )}
        </>
    );
};
