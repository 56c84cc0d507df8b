import type { FC } from 'react';

import { EmptyLine } from '@/components/layout/empty-line';
import { Page } from '@/components/layout/page';
import { t } from '@/locale/i18n';
import { useSessions } from '@/stores/log';

import { LoggedWeeks } from './components/logged-weeks';

export const LogScreen: FC = () => {
    const sessions = useSessions();
    // The filter lives in LoggedWeeks, so erasing the log also resets it.
    return (
        <Page testID="log" title={t('tabs.log')}>
            {sessions.length > 0 ? (
                <LoggedWeeks sessions={sessions} />
            ) : (
                <EmptyLine>{t('log.empty')}</EmptyLine>
            )}
        </Page>
    );
};
