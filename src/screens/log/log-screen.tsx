import type { FC } from 'react';
import { ScrollView } from 'react-native';

import { EmptyLine } from '@/components/layout/empty-line';
import { Page } from '@/components/layout/page';
import { usePageWidth } from '@/components/layout/use-page-width';
import { t } from '@/locale/i18n';
import { useLogHealth, useSessions } from '@/stores/log';

import { LogTrouble } from './components/log-trouble';
import { LoggedWeeks } from './components/logged-weeks';
import { useToday } from './hooks/use-today';

export const LogScreen: FC = () => {
    const sessions = useSessions();
    const health = useLogHealth();
    const today = useToday();
    const { sideMargin } = usePageWidth();
    const trouble = health === 'sound' ? null : <LogTrouble health={health} />;
    // The filter lives in LoggedWeeks, so erasing the log also resets it.
    return (
        <Page testID="log" title={t('tabs.log')}>
            {sessions.length > 0 ? (
                <LoggedWeeks sessions={sessions} trouble={trouble} {...today} />
            ) : (
                <ScrollView contentContainerStyle={{ paddingHorizontal: sideMargin }}>
                    {trouble ?? <EmptyLine>{t('log.empty')}</EmptyLine>}
                </ScrollView>
            )}
        </Page>
    );
};
