import type { FC } from 'react';

import type { Session } from '@/domain/session';
import { t } from '@/locale/i18n';
import { editSession } from '@/stores/log';

import { CategorySwitch } from '../forms/category-switch';
import { Field } from '../forms/field';
import { NoteField } from './note-field';

interface SessionFieldsProps {
    session: Session;
    noteTestID: string;
}

/** The two things that can be changed in a logged session. Each is stored as it changes. */
export const SessionFields: FC<SessionFieldsProps> = ({ session, noteTestID }) => (
    <>
        <Field label={t('category.label')}>
            <CategorySwitch
                value={session.category}
                onChange={(category) => editSession(session.id, { category })}
            />
        </Field>
        <NoteField key={session.id} session={session} testID={noteTestID} />
    </>
);
