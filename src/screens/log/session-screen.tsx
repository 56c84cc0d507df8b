import dayjs from 'dayjs';
import { router, useLocalSearchParams } from 'expo-router';
import type { FC } from 'react';

import { PillButton } from '@/components/buttons/pill-button';
import { CategoryField } from '@/components/forms/category-field';
import { FormPage } from '@/components/layout/form-page';
import { GoHome } from '@/components/navigation/go-home';
import { AppText } from '@/components/primitives/app-text';
import { NoteField } from '@/components/session/note-field';
import { RemoveSessionButton } from '@/components/session/remove-session-button';
import { SessionFacts } from '@/components/session/session-facts';
import { formatTotal } from '@/domain/durations';
import { durationSec } from '@/domain/session';
import { t } from '@/locale/i18n';
import { editSession, useSession } from '@/stores/log';

export const SessionScreen: FC = () => {
    const session = useSession(useLocalSearchParams<{ id: string }>().id);
    if (!session) return <GoHome tab="/log" />;

    return (
        <FormPage
            testID="session"
            title={t('session.title')}
            footer={
                <PillButton
                    testID="session-done"
                    label={t('actions.done')}
                    onPress={() => router.dismissTo('/log')}
                />
            }
        >
            <SessionFacts
                session={session}
                more={[
                    [t('session.duration'), formatTotal(durationSec(session))],
                    [t('session.status'), t(`session.${session.status}`)],
                    [
                        t('session.date'),
                        <AppText key="date" kind="strong">
                            {dayjs(session.startedAt).format(t('session.dateFormat'))}
                        </AppText>,
                    ],
                ]}
            />
            <CategoryField
                value={session.category}
                onChange={(category) => editSession(session.id, { category })}
            />
            <NoteField key={session.id} session={session} testID="session-note" />
            <RemoveSessionButton
                sessionId={session.id}
                testID="session-delete"
                label={t('actions.delete')}
                question={t('session.deleteTitle')}
            />
        </FormPage>
    );
};
