import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { EmptyLine } from '@/components/layout/empty-line';
import { AppText } from '@/components/primitives/app-text';
import { CategoryKey } from '@/components/primitives/category-badge';
import { CATEGORIES } from '@/domain/preset';
import { conditioningRatio, type Week } from '@/domain/weekly-totals';
import { t } from '@/locale/i18n';

import { ratioText } from '../week-wording';
import { WeeksChart } from './weeks-chart';

const PADDING = 20;
/** The short plot leaves room for the ratio on a phone that lies on its side. */
const PLOT_HEIGHT = { tall: 112, short: 64 };
const SHORT_WINDOW = 500;

const styles = StyleSheet.create((theme) => ({
    card: {
        paddingHorizontal: PADDING,
        paddingVertical: theme.units(4),
        borderRadius: theme.radius.card,
        backgroundColor: theme.colors.surface,
    },
    top: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        columnGap: theme.units(3),
        paddingBottom: theme.units(2),
    },
    title: { flexGrow: 1 },
    legend: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: theme.units(3) },
    ratio: { paddingTop: theme.units(3) },
}));

export const WeeksCard = memo<{ weeks: Week[]; width: number }>(function WeeksCard({
    weeks,
    width,
}) {
    const isShort = useWindowDimensions().height < SHORT_WINDOW;
    const hasWork = weeks.some(({ sessions }) => sessions.length > 0);

    return (
        <View style={styles.card}>
            <View style={styles.top}>
                <AppText kind="strong" role="heading" style={styles.title}>
                    {t('log.chartTitle')}
                </AppText>
                {hasWork && (
                    <View style={styles.legend}>
                        {CATEGORIES.map((category) => (
                            <CategoryKey
                                key={category}
                                category={category}
                                label={t(`category.${category}`)}
                            />
                        ))}
                    </View>
                )}
            </View>
            {hasWork ? (
                <WeeksChart
                    weeks={weeks}
                    width={width - 2 * PADDING}
                    plotHeight={isShort ? PLOT_HEIGHT.short : PLOT_HEIGHT.tall}
                />
            ) : (
                <EmptyLine>{t('log.emptyChart')}</EmptyLine>
            )}
            <AppText kind="strong" testID="log-ratio" style={styles.ratio}>
                {ratioText(conditioningRatio(weeks))}
            </AppText>
            <AppText kind="detail" tone="muted">
                {t('log.ratioPeriod')}
            </AppText>
        </View>
    );
});
