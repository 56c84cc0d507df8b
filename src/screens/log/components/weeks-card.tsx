import { memo, type FC } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { EmptyLine } from '@/components/layout/empty-line';
import { AppText } from '@/components/primitives/app-text';
import { CategoryKey } from '@/components/primitives/category-badge';
import { Flex } from '@/components/primitives/flex';
import { CATEGORIES } from '@/domain/preset';
import { conditioningRatio, sameTotals, type Week } from '@/domain/weekly-totals';
import { t } from '@/locale/i18n';
import { units } from '@/theme/themes';

import { ratioText } from '../week-wording';
import { WeeksChart } from './weeks-chart';

const PADDING = 20;
/** The short plot leaves room for the ratio on a phone that lies on its side. */
const PLOT_HEIGHT = { tall: 112, short: 64 };
const SHORT_WINDOW = 500;

const RATIO = { paddingTop: units(3) };

const styles = StyleSheet.create((theme) => ({
    card: {
        paddingHorizontal: PADDING,
        paddingVertical: theme.units(4),
        borderRadius: theme.radius.card,
        backgroundColor: theme.colors.surface,
    },
}));

const Card: FC<{ weeks: Week[]; width: number }> = ({ weeks, width }) => {
    const isShort = useWindowDimensions().height < SHORT_WINDOW;
    const hasWork = weeks.some(({ sessions }) => sessions.length > 0);

    return (
        <View style={styles.card}>
            <Flex
                row
                wrap
                alignItems="center"
                justifyContent="space-between"
                columnGap={units(3)}
                paddingBottom={units(2)}
            >
                <AppText kind="strong" role="heading">
                    {t('log.chartTitle')}
                </AppText>
                {hasWork && (
                    <Flex row wrap flexShrink={1} columnGap={units(3)}>
                        {CATEGORIES.map((category) => (
                            <CategoryKey
                                key={category}
                                category={category}
                                label={t(`category.${category}`)}
                            />
                        ))}
                    </Flex>
                )}
            </Flex>
            {hasWork ? (
                <WeeksChart
                    weeks={weeks}
                    width={width - 2 * PADDING}
                    plotHeight={isShort ? PLOT_HEIGHT.short : PLOT_HEIGHT.tall}
                />
            ) : (
                <EmptyLine>{t('log.emptyChart')}</EmptyLine>
            )}
            <AppText kind="strong" testID="log-ratio" style={RATIO}>
                {ratioText(conditioningRatio(weeks))}
            </AppText>
            <AppText kind="detail" tone="muted">
                {t('log.ratioPeriod')}
            </AppText>
        </View>
    );
};

export const WeeksCard = memo(
    Card,
    (a, b) =>
        a.width === b.width && a.weeks.every((week, index) => sameTotals(week, b.weeks[index]!)),
);
