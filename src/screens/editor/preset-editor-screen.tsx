import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { nanoid } from 'nanoid';
import { useState, type FC } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import type { z } from 'zod';

import { FormPage } from '@/components/layout/form-page';
import { GoHome } from '@/components/navigation/go-home';
import { useBackGuard } from '@/components/navigation/use-back-guard';
import { ConfirmDialog } from '@/components/overlays/question';
import { BUILT_IN_PRESETS } from '@/stores/built-in-presets';
import { draftSchema, NEW_DRAFT, type Draft } from '@/domain/preset';
import { t } from '@/locale/i18n';
import { savePreset, usePresets } from '@/stores/presets';

import { DraftFields } from './components/draft-fields';
import { SaveBar } from './components/save-bar';

type Params = { edit?: string; copy?: string };

/** A copy, or an id that no preset of the user's has, opens as a draft with an id of its own. */
const startingPoint = ({ edit, copy }: Params): { id: string; draft: Draft } => {
    const own = usePresets.getState().presets;
    const edited = own.find(({ id }) => id === edit);
    const source = edited ?? [...BUILT_IN_PRESETS, ...own].find(({ id }) => id === copy);
    return { id: edited?.id ?? nanoid(), draft: source ? draftSchema.parse(source) : NEW_DRAFT };
};

export const PresetEditorScreen: FC = () => {
    const params = useLocalSearchParams<Params>();
    const [{ id, draft }] = useState(() => startingPoint(params));
    const [stage, setStage] = useState<'editing' | 'asking' | 'leaving'>('editing');
    const form = useForm<z.input<typeof draftSchema>, unknown, Draft>({
        defaultValues: draft,
        resolver: zodResolver(draftSchema),
        mode: 'onChange',
    });
    const { isDirty } = form.formState;
    useBackGuard(isDirty && stage !== 'leaving', () => setStage('asking'));

    const save = form.handleSubmit((valid) => {
        savePreset(valid, id);
        setStage('leaving');
    });

    return (
        <FormProvider {...form}>
            <FormPage
                testID="editor"
                title={t(id === params.edit ? 'editor.editTitle' : 'editor.newTitle')}
                close={{
                    label: t('actions.cancel'),
                    onPress: () => setStage(isDirty ? 'asking' : 'leaving'),
                }}
                footer={<SaveBar onSave={save} />}
            >
                <DraftFields />
            </FormPage>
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
            {stage === 'leaving' && <GoHome />}
        </FormProvider>
    );
};
