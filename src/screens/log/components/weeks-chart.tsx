import dayjs from 'dayjs';
import type { FC } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { AppText } from '@/components/primitives/app-text';
import { CATEGORIES } from '@/domain/preset';
import type { Week } from '@/domain/weekly-totals';
import { t } from '@/locale/i18n';

import { scaleTop } from '../chart-scale';
import { minutesText } from '../week-wording';

interface WeeksChartProps {
    weeks: Week[];
    /** In points: react-native-svg keeps a percentage's first size when the phone is turned. */
    width: number;
    plotHeight: number;
}

const LABEL_HEIGHT = 16;
const SCALE_WIDTH = 32;
const BAR_SHARE = 0.62;
/** Between the two parts of a bar, so that the split shows without colour. */
const PART_GAP = 2;
/** Any work at all shows. */
const THINNEST = 1.5;

const styles = StyleSheet.create((theme) => ({
    chart: { paddingLeft: SCALE_WIDTH },
    mark: { position: 'absolute', left: 0 },
    weeks: { flexDirection: 'row' },
    week: { flex: 1, textAlign: 'center', fontSize: 11, lineHeight: theme.units(3.5) },
}));

const describe = (week: Week): string =>
    t('log.spokenWeek', {
        date: dayjs(week.startsAt).format(t('log.dateFormat.spoken')),
        sparring: minutesText(week, 'sparring'),
        conditioning: minutesText(week, 'conditioning'),
    });

export const WeeksChart: FC<WeeksChartProps> = ({ weeks, width, plotHeight }) => {
    const { colors } = useUnistyles().theme;
    const top = scaleTop(weeks);
    const plotWidth = width - SCALE_WIDTH;
    const slot = plotWidth / weeks.length;
    const floor = plotHeight + LABEL_HEIGHT / 2;
    const heightOf = (seconds: number): number =>
        seconds === 0 ? 0 : Math.max(THINNEST, (seconds / 60 / top) * plotHeight);
    const marks = [top, top / 2, 0].map((minutes) => ({
        minutes,
        y: floor - heightOf(minutes * 60),
    }));
    const weekFormat = t('log.dateFormat.chart');

    return (
        <View
            accessible
            role="img"
            aria-label={weeks.map(describe).join('. ')}
            testID="log-chart"
            style={styles.chart}
        >
            {marks.map(({ minutes, y }, index) => (
                <AppText
                    key={index}
                    kind="tag"
                    tone="muted"
                    allowFontScaling={false}
                    style={[styles.mark, { top: y - LABEL_HEIGHT / 2 }]}
                >
                    {minutes}
                </AppText>
            ))}
            <Svg width={plotWidth} height={plotHeight + LABEL_HEIGHT}>
                <Path
                    d={marks.map(({ y }) => `M0 ${y}h${plotWidth}`).join('')}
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
            <View style={styles.weeks}>
                {weeks.map(({ startsAt }, index) => (
                    <AppText
                        key={index}
                        kind="tag"
                        tone={index === weeks.length - 1 ? 'text' : 'muted'}
                        allowFontScaling={false}
                        style={styles.week}
                    >
                        {dayjs(startsAt).format(weekFormat)}
                    </AppText>
                ))}
            </View>
        </View>
    );
};
