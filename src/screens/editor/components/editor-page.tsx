import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { RoundButton } from '@/components/buttons/round-button';
import { FormPage } from '@/components/layout/form-page';
import { isBlank } from '@/domain/characters';
import { draftSchema, type Draft } from '@/domain/preset';
import { t } from '@/locale/i18n';

import { DraftFields } from './draft-fields';
import { EditorFooter } from './editor-footer';

interface EditorPageProps {
    form: UseFormReturn<Draft>;
    title: string;
    onCancel: () => void;
    /** These two are called only for a draft with nothing wrong. */
    onStart: () => void;
    onSave: (draft: Draft) => void;
}

/** In the form's order, so that the first problem is the one brought into view. */
const FIELDS = draftSchema.keyof().options;

/** Memoised, because `useForm` draws its owner again as soon as it has mounted. */
export const EditorPage = memo<EditorPageProps>(function EditorPage(props) {
    const { form, title, onCancel, onStart, onSave } = props;

    const start = async (): Promise<void> => {
        const isNameless = isBlank(form.getValues('name'));
        const checked = isNameless ? FIELDS.filter((field) => field !== 'name') : FIELDS;
        if (await form.trigger(checked, { shouldFocus: true })) onStart();
    };

    return (
        <FormPage
            ruled
            testID="editor"
            title={title}
            action={
                <RoundButton
                    icon={X}
                    testID="editor-close"
                    label={t('actions.cancel')}
                    onPress={onCancel}
                />
            }
            footer={
                <EditorFooter
                    control={form.control}
                    onStart={start}
                    onSave={form.handleSubmit(onSave)}
                />
            }
        >
            <DraftFields control={form.control} />
        </FormPage>
    );
});
