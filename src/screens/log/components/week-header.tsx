import { memo, type FC } from 'react';

import { AppText } from '@/components/primitives/app-text';
import { CategoryKey } from '@/components/primitives/category-badge';
import { Flex } from '@/components/primitives/flex';
import { CATEGORIES } from '@/domain/preset';
import { sameTotals, type Week } from '@/domain/weekly-totals';
import { t } from '@/locale/i18n';
import { units } from '@/theme/themes';

import { datesText, minutesText } from '../week-wording';

/** The whole week's figures, whichever of its sessions the filter shows. A zero is left out. */
const Header: FC<{ week: Week; thisYear: number }> = ({ week, thisYear }) => (
    <Flex
        testID="log-week"
        gap={units(1)}
        paddingHorizontal={units(1)}
        paddingTop={units(4)}
        paddingBottom={units(3)}
    >
        <Flex row wrap alignItems="center" justifyContent="space-between" columnGap={units(4)}>
            <AppText kind="heading" role="heading">
                {datesText(week, thisYear)}
            </AppText>
            {week.sparringRounds > 0 && (
                <AppText kind="strong">
                    {t('log.sparringRounds', { count: week.sparringRounds })}
                </AppText>
            )}
        </Flex>
        <Flex row wrap columnGap={units(4)}>
            {CATEGORIES.filter((category) => week[category] > 0).map((category) => (
                <CategoryKey
                    key={category}
                    category={category}
                    label={t(`log.minutes.${category}`, {
                        minutes: minutesText(week, category),
                    })}
                />
            ))}
        </Flex>
    </Flex>
);

export const WeekHeader = memo(
    Header,
    (a, b) => a.thisYear === b.thisYear && sameTotals(a.week, b.week),
);
