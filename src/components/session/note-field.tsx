import { useCallback, useEffect, useRef, useState, type FC } from 'react';
import { AppState } from 'react-native';

import { limitEdit } from '@/domain/characters';
import { NOTE_LIMIT, type Session } from '@/domain/session';
import { t } from '@/locale/i18n';
import { editSession } from '@/stores/log';

import { TextField } from '../forms/text-field';

/** Each save rewrites the whole log, so it waits for a gap in the typing. */
const SAVE_AFTER_MS = 400;

/** Keeps the note however the screen is left: there is no Save to forget. */
export const NoteField: FC<{ session: Session; testID: string }> = ({ session, testID }) => {
    const [{ note, refused }, setTyped] = useState({ note: session.note, refused: false });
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

    return (
        <TextField
            multiline
            testID={testID}
            label={t('session.note')}
            placeholder={t('session.notePlaceholder')}
            problem={refused ? t('session.noteTooLong', { limit: NOTE_LIMIT }) : undefined}
            value={note}
            onBlur={save}
            onChangeText={(text) => {
                const kept = limitEdit(note, text, NOTE_LIMIT);
                unsaved.current = kept;
                setTyped({ note: kept, refused: kept !== text });
            }}
        />
    );
};
