import type { FC } from 'react';

import type { Session } from '@/domain/session';
import { t } from '@/locale/i18n';
import { editSession } from '@/stores/log';

import { CategorySwitch } from '../forms/category-switch';
import { Field } from '../forms/field';
import { TwoColumns } from '../layout/two-columns';
import { NoteField } from './note-field';

interface SessionFieldsProps {
    session: Session;
    noteTestID: string;
    sideBySide?: boolean;
}

/** The two things that can be changed in a logged session. Each is stored as it changes. */
export const SessionFields: FC<SessionFieldsProps> = ({
    session,
    noteTestID,
    sideBySide = false,
}) => (
    <TwoColumns
        sideBySide={sideBySide}
        first={
            <Field label={t('category.label')}>
                <CategorySwitch
                    value={session.category}
                    onChange={(category) => editSession(session.id, { category })}
                />
            </Field>
        }
        second={<NoteField key={session.id} session={session} testID={noteTestID} />}
    />
);
