import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type FC } from 'react';

import { CATEGORY_OPTIONS, OptionRow, type Option } from '@/components/forms/option-row';
import { Column } from '@/components/layout/column';
import { EmptyLine } from '@/components/layout/empty-line';
import { Page } from '@/components/layout/page';
import type { Category } from '@/domain/preset';
import { newestFirst } from '@/domain/session';
import { t } from '@/locale/i18n';
import { useSessions } from '@/stores/log';

import { LogRow } from './components/log-row';
import { WeeksCard } from './components/weeks-card';

type Filter = Category | 'all';

const FILTERS: Option<Filter>[] = [{ value: 'all', label: t('log.all') }, ...CATEGORY_OPTIONS];

export const LogScreen: FC = () => {
    const sessions = useSessions();
    const [filter, setFilter] = useState<Filter>('all');
    const sorted = useMemo(() => newestFirst(sessions), [sessions]);
    const shown = useMemo(
        () => sorted.filter(({ category }) => filter === 'all' || category === filter),
        [sorted, filter],
    );
    const isBlank = sessions.length === 0;

    return (
        <Page testID="log" title={t('tabs.log')}>
            <FlashList
                data={shown}
                keyExtractor={({ id }) => id}
                maintainVisibleContentPosition={{ disabled: true }}
                renderItem={({ item }) => <LogRow session={item} />}
                ListHeaderComponent={
                    <Column>
                        <WeeksCard sessions={sessions} />
                        <OptionRow
                            label={t('log.filter')}
                            options={FILTERS}
                            value={filter}
                            onChange={setFilter}
                        />
                    </Column>
                }
                ListEmptyComponent={
                    <EmptyLine>
                        {t(isBlank || filter === 'all' ? 'log.empty' : `log.emptyFilter.${filter}`)}
                    </EmptyLine>
                }
            />
        </Page>
    );
};
