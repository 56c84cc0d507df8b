import { router, useLocalSearchParams } from 'expo-router';
import { memo, type FC } from 'react';

import { PillButton } from '@/components/buttons/pill-button';
import { FormPage } from '@/components/layout/form-page';
import { TwoColumns } from '@/components/layout/two-columns';
import { usePageWidth } from '@/components/layout/use-page-width';
import { GoHome } from '@/components/navigation/go-home';
import { RemoveSessionButton } from '@/components/session/remove-session-button';
import { SessionCard } from '@/components/session/session-card';
import { SessionFields } from '@/components/session/session-fields';
import { formatTotal } from '@/domain/durations';
import { durationSec, type Session } from '@/domain/session';
import { t } from '@/locale/i18n';
import { useSession } from '@/stores/log';

import { deviceClockStyle, momentText } from './time-of-day';

const SessionPage = memo<{ session: Session }>(function SessionPage({ session }) {
    const { isWide } = usePageWidth();
    return (
        <FormPage
            testID="session"
            title={t('session.title')}
            footer={
                <>
                    <RemoveSessionButton
                        inRow
                        sessionId={session.id}
                        testID="session-delete"
                        label={t('actions.delete')}
                        question={t('session.deleteTitle')}
                    />
                    <PillButton
                        inRow
                        testID="session-done"
                        label={t('actions.done')}
                        onPress={() => router.dismissTo('/log')}
                    />
                </>
            }
        >
            <TwoColumns
                sideBySide={isWide}
                first={
                    <SessionCard
                        session={session}
                        look="plain"
                        subtitle={momentText(session.startedAt, 'session', deviceClockStyle())}
                        more={[[t('log.durationCaption'), formatTotal(durationSec(session))]]}
                    />
                }
                second={<SessionFields session={session} noteTestID="session-note" />}
            />
        </FormPage>
    );
});

export const SessionScreen: FC = () => {
    const session = useSession(useLocalSearchParams<{ id: string }>().id);
    return session ? <SessionPage session={session} /> : <GoHome tab="/log" />;
};
