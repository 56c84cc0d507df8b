import { memo, useMemo } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { RowGroup } from '@/components/layout/row-group';
import { AppText } from '@/components/primitives/app-text';
import { CategoryBadge } from '@/components/primitives/category-badge';
import { CATEGORIES } from '@/domain/preset';
import type { Session } from '@/domain/session';
import { conditioningRatio, weeklyTotals } from '@/domain/weekly-totals';
import { t } from '@/locale/i18n';

import { useTimeOfVisit } from '../hooks/use-time-of-visit';
import { WeeksChart } from './weeks-chart';

const styles = StyleSheet.create((theme) => ({
    chart: { gap: theme.units(2), paddingVertical: theme.units(3) },
    legend: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.units(2) },
    ratio: { paddingVertical: theme.units(3) },
}));

export const WeeksCard = memo<{ sessions: Session[] }>(function WeeksCard({ sessions }) {
    const now = useTimeOfVisit();
    const weeks = useMemo(() => weeklyTotals(sessions, now), [sessions, now]);
    const ratio = conditioningRatio(weeks);

    return (
        <RowGroup>
            <View style={styles.chart}>
                <AppText kind="strong">{t('log.chartTitle')}</AppText>
                <WeeksChart weeks={weeks} />
                <View style={styles.legend}>
                    {CATEGORIES.map((category) => (
                        <CategoryBadge key={category} category={category} />
                    ))}
                </View>
            </View>
            <View style={styles.ratio}>
                <AppText kind="strong" testID="log-ratio">
                    {ratio === null ? t('log.noSparring') : t('log.ratio', { ratio })}
                </AppText>
                <AppText kind="detail" tone="muted">
                    {t('log.ratioPeriod')}
                </AppText>
            </View>
        </RowGroup>
    );
});
