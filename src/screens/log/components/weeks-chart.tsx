import dayjs from 'dayjs';
import type { FC } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { AppText } from '@/components/primitives/app-text';
import { Flex } from '@/components/primitives/flex';
import { CATEGORIES } from '@/domain/preset';
import type { Week } from '@/domain/weekly-totals';
import { t } from '@/locale/i18n';
import { units } from '@/theme/themes';
import { useColors } from '@/theme/use-colors';

import { scaleTop } from '../chart-scale';
import { minutesText } from '../week-wording';

interface WeeksChartProps {
    weeks: Week[];
    /** In points: react-native-svg keeps a percentage's first size when the phone is turned. */
    width: number;
    plotHeight: number;
}

/** The labels grow with the device's text as far as eight dates fit across a small phone. */
const LARGEST_TEXT = 1.5;
const LABEL_HEIGHT = 16;
const SCALE_WIDTH = 32;
const BAR_SHARE = 0.62;
/** Between the two parts of a bar, so that the split shows without colour. */
const PART_GAP = 2;
/** Any work at all shows. */
const THINNEST = 1.5;

const DATE = { flex: 1, marginHorizontal: -units(4), textAlign: 'center' } as const;

const describe = (week: Week): string =>
    t('log.spokenWeek', {
        date: dayjs(week.startsAt).format(t('log.dateFormat.spoken')),
        sparring: minutesText(week, 'sparring'),
        conditioning: minutesText(week, 'conditioning'),
    });

/** A month is named once, and never beside another, so that its name can be wider than a week. */
const namesMonth = (months: string[], index: number): boolean =>
    index === 0 ? months[0] === months[1] : months[index] !== months[index - 1];

export const WeeksChart: FC<WeeksChartProps> = ({ weeks, width, plotHeight }) => {
    const colors = useColors();
    const top = scaleTop(weeks);
    const textScale = Math.min(useWindowDimensions().fontScale, LARGEST_TEXT);
    const scaleWidth = SCALE_WIDTH * textScale;
    const labelHeight = LABEL_HEIGHT * textScale;
    const plotWidth = width - scaleWidth;
    const slot = plotWidth / weeks.length;
    const floor = plotHeight + labelHeight / 2;
    const heightOf = (seconds: number): number =>
        seconds === 0 ? 0 : Math.max(THINNEST, (seconds / 60 / top) * plotHeight);
    const marks = [top, top / 2, 0];
    const months = weeks.map(({ startsAt }) => dayjs(startsAt).format(t('log.dateFormat.month')));

    return (
        <View
            accessible
            role="img"
            aria-label={weeks.map(describe).join('. ')}
            testID="log-chart"
            style={{ paddingLeft: scaleWidth }}
        >
            <Flex
                position="absolute"
                left={0}
                height={plotHeight + labelHeight}
                justifyContent="space-between"
            >
                {marks.map((minutes) => (
                    <AppText
                        key={minutes}
                        kind="tag"
                        tone="muted"
                        maxFontSizeMultiplier={LARGEST_TEXT}
                    >
                        {minutes}
                    </AppText>
                ))}
            </Flex>
            <Svg width={plotWidth} height={plotHeight + labelHeight}>
                <Path
                    d={marks
                        .map((minutes) => `M0 ${floor - heightOf(minutes * 60)}h${plotWidth}`)
                        .join('')}
                    stroke={colors.line}
                />
                {weeks.flatMap((week, index) =>
                    CATEGORIES.filter((category) => week[category] > 0).map((category) => {
                        const isOnTop = category === 'conditioning' && week.sparring > 0;
                        const base = isOnTop ? floor - heightOf(week.sparring) - PART_GAP : floor;
                        const height = heightOf(week[category]);
                        return (
                            <Rect
                                key={`${index}-${category}`}
                                testID={`log-bar-${index}-${category}`}
                                x={slot * (index + (1 - BAR_SHARE) / 2)}
                                y={base - height}
                                width={slot * BAR_SHARE}
                                height={height}
                                rx={3}
                                fill={colors[category]}
                            />
                        );
                    }),
                )}
            </Svg>
            <Flex row>
                {weeks.map((week, index) => (
                    <AppText
                        key={index}
                        kind="tag"
                        tone={index === weeks.length - 1 ? 'text' : 'muted'}
                        maxFontSizeMultiplier={LARGEST_TEXT}
                        style={DATE}
                    >
                        {dayjs(week.startsAt).format(t('log.dateFormat.day'))}
                        {namesMonth(months, index) && `\n${months[index]}`}
                    </AppText>
                ))}
            </Flex>
        </View>
    );
};
