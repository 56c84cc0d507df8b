import type { FlashListRef } from '@shopify/flash-list';
import { memo, useMemo, useRef, useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { OptionRow } from '@/components/forms/option-row';
import { EmptyLine } from '@/components/layout/empty-line';
import { LongList } from '@/components/layout/long-list';
import { usePageWidth } from '@/components/layout/use-page-width';
import { Flex } from '@/components/primitives/flex';
import { CATEGORIES, type Category } from '@/domain/preset';
import type { Session } from '@/domain/session';
import { groupByWeek, recentWeeks, type DatedSession, type Week } from '@/domain/weekly-totals';
import { t } from '@/locale/i18n';
import { useLog } from '@/stores/log';
import { GUTTER, units } from '@/theme/themes';

import type { Today } from '../hooks/use-today';
import { momentText } from '../time-of-day';
import { LogRow } from './log-row';
import { WeekHeader } from './week-header';
import { WeeksCard } from './weeks-card';

type Filter = Category | 'all';
type Item = Week | DatedSession;

interface LoggedWeeksProps extends Today {
    sessions: Session[];
    /** Why sessions may be missing. */
    trouble: ReactNode;
}

const FILTERS: Filter[] = ['all', ...CATEGORIES];

const styles = StyleSheet.create({
    side: { flexGrow: 0, flexShrink: 0 },
});

const typeOf = (item: Item): string => ('session' in item ? 'session' : 'week');

/** Each week that has a session to show, followed by those sessions. */
const itemsOf = (weeks: Week[], filter: Filter): Item[] => {
    const items: Item[] = [];
    for (const week of weeks) {
        const shown =
            filter === 'all'
                ? week.sessions
                : week.sessions.filter(({ session }) => session.category === filter);
        if (shown.length > 0) items.push(week, ...shown);
    }
    return items;
};

/** The chart, the filter and the list. A wide window has the chart beside the other two. */
export const LoggedWeeks = memo<LoggedWeeksProps>(function LoggedWeeks(props) {
    const { sessions, trouble, today, clock } = props;
    const [filter, setFilter] = useState<Filter>('all');
    // Grouped afresh when `today` changes, since a change of zone moves the weeks' edges.
    const { weeks, recent } = useMemo(() => {
        const all = groupByWeek(sessions);
        return { weeks: all, recent: recentWeeks(all, today.getTime()) };
    }, [sessions, today]);
    const items = useMemo(() => itemsOf(weeks, filter), [weeks, filter]);

    const { columnWidth, sideMargin, isWide } = usePageWidth();
    const card = <WeeksCard weeks={recent} width={columnWidth} />;

    const list = useRef<FlashListRef<Item>>(null);
    const lastLoggedId = useLog((log) => log.lastLoggedId);

    return (
        <Flex row flex={1}>
            {isWide && (
                <ScrollView
                    tabIndex={0}
                    style={[styles.side, { width: columnWidth, marginLeft: sideMargin }]}
                >
                    {card}
                </ScrollView>
            )}
            <LongList
                // A newly logged session is shown from the top.
                key={lastLoggedId}
                ref={list}
                data={items}
                getItemType={typeOf}
                renderItem={({ item }) =>
                    'session' in item ? (
                        <LogRow
                            session={item.session}
                            when={momentText(item.startedAt, 'row', clock)}
                        />
                    ) : (
                        <WeekHeader week={item} thisYear={today.getFullYear()} />
                    )
                }
                contentContainerStyle={{
                    paddingLeft: isWide ? GUTTER : sideMargin,
                    paddingRight: sideMargin,
                }}
                ListHeaderComponent={
                    <Flex gap={units(2)}>
                        {!isWide && card}
                        <OptionRow
                            label={t('log.filter')}
                            options={FILTERS.map((value) => ({
                                value,
                                label: t(value === 'all' ? 'log.all' : `category.${value}`),
                            }))}
                            value={filter}
                            onChange={setFilter}
                        />
                        {trouble}
                    </Flex>
                }
                ListEmptyComponent={
                    filter === 'all' || trouble ? null : (
                        <EmptyLine>{t(`log.emptyFilter.${filter}`)}</EmptyLine>
                    )
                }
            />
        </Flex>
    );
});
