import { useCallback, useEffect, useRef, useState, type FC } from 'react';
import { AppState } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { excessOf, limitEdit, sizeLimit, type Excess } from '@/domain/characters';
import { NOTE_LIMIT, type Session } from '@/domain/session';
import { t } from '@/locale/i18n';
import { editSession } from '@/stores/log';

import { Field } from '../forms/field';
import { TextBox } from '../forms/text-box';
import { useFormHeight } from '../layout/form-page';

/** Each save rewrites the whole log, so it waits for a gap in the typing. */
const SAVE_AFTER_MS = 400;

/** A form with less room than this, as on a phone on its side, gives the note a line less. */
const SHORT_FORM = 228;

const LIMITS = { limit: NOTE_LIMIT, size: sizeLimit(NOTE_LIMIT) };

const styles = StyleSheet.create((theme) => ({
    box: (isShort: boolean) => ({
        minHeight: theme.units(isShort ? 19 : 27),
        padding: theme.units(4),
        lineHeight: theme.type.body.lineHeight,
        borderRadius: theme.radius.field,
        // A phone's box grows with its text unasked.
        _web: { fieldSizing: 'content' },
    }),
}));

/** Keeps the note however the screen is left: there is no Save to forget. */
export const NoteField: FC<{ session: Session; testID: string }> = ({ session, testID }) => {
    const [note, setNote] = useState(session.note);
    const [excess, setExcess] = useState<Excess>();
    const isShort = useFormHeight() < SHORT_FORM;
    const unsaved = useRef<string | null>(null);

    const save = useCallback((): void => {
        if (unsaved.current !== null) editSession(session.id, { note: unsaved.current });
        unsaved.current = null;
    }, [session.id]);

    useEffect(() => {
        const timer = setTimeout(save, SAVE_AFTER_MS);
        return () => clearTimeout(timer);
    }, [note, save]);

    useEffect(() => {
        const appState = AppState.addEventListener('change', save);
        return () => {
            appState.remove();
            save();
        };
    }, [save]);

    const edit = (text: string, cursor: number): string => {
        const kept = limitEdit(note, text, cursor, NOTE_LIMIT);
        unsaved.current = kept;
        setNote(kept);
        setExcess(kept === text ? undefined : excessOf(text, NOTE_LIMIT));
        return kept;
    };

    return (
        <Field
            label={t('session.note')}
            problem={excess ? t(`session.noteProblems.${excess}`, LIMITS) : null}
        >
            <TextBox
                multiline
                testID={testID}
                label={t('session.note')}
                placeholder={t('session.notePlaceholder')}
                textAlignVertical="top"
                scrollEnabled={false}
                maxFontSizeMultiplier={2}
                value={note}
                limit={NOTE_LIMIT}
                onEdit={edit}
                onBlur={save}
                style={styles.box(isShort)}
            />
        </Field>
    );
};
