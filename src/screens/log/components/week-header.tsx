import { memo } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/primitives/app-text';
import { CategoryKey } from '@/components/primitives/category-badge';
import { CATEGORIES } from '@/domain/preset';
import type { Week } from '@/domain/weekly-totals';
import { t } from '@/locale/i18n';

import { datesText, minutesText } from '../week-wording';

const styles = StyleSheet.create((theme) => ({
    header: {
        gap: theme.units(1),
        paddingHorizontal: theme.units(1),
        paddingTop: theme.units(4),
        paddingBottom: theme.units(3),
    },
    line: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        columnGap: theme.units(4),
    },
    dates: { flexGrow: 1 },
}));

/** The whole week's figures, whichever of its sessions the filter shows. A zero is left out. */
export const WeekHeader = memo<{ week: Week; thisYear: number }>(function WeekHeader({
    week,
    thisYear,
}) {
    return (
        <View testID="log-week" style={styles.header}>
            <View style={styles.line}>
                <AppText kind="heading" role="heading" style={styles.dates}>
                    {datesText(week, thisYear)}
                </AppText>
                {week.sparringRounds > 0 && (
                    <AppText kind="strong">
                        {t('log.sparringRounds', { count: week.sparringRounds })}
                    </AppText>
                )}
            </View>
            <View style={styles.line}>
                {CATEGORIES.filter((category) => week[category] > 0).map((category) => (
                    <CategoryKey
                        key={category}
                        category={category}
                        label={t(`log.minutes.${category}`, {
                            minutes: minutesText(week, category),
                        })}
                    />
                ))}
            </View>
        </View>
    );
});
