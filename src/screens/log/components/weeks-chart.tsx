import dayjs from 'dayjs';
import type { FC } from 'react';
import { View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { AppText } from '@/components/primitives/app-text';
import { CATEGORIES } from '@/domain/preset';
import type { Week } from '@/domain/weekly-totals';
import { t } from '@/locale/i18n';

const PLOT_HEIGHT = 120;
const LABEL_HEIGHT = 16;
const SCALE_WIDTH = 32;
const BAR_SHARE = 0.62;
/** Any work at all shows. */
const THINNEST = 1.5;

const styles = StyleSheet.create((theme) => ({
    plot: { flexDirection: 'row' },
    scale: {
        width: SCALE_WIDTH,
        height: PLOT_HEIGHT + LABEL_HEIGHT,
        justifyContent: 'space-between',
    },
    bars: { flex: 1 },
    weeks: { flexDirection: 'row', marginLeft: SCALE_WIDTH },
    week: { flex: 1, textAlign: 'center', fontSize: 11, lineHeight: theme.units(3.5) },
}));

/** The lowest round number of minutes that holds the fullest week, and halves evenly. */
const scaleTop = (weeks: Week[]): number => {
    const most = Math.max(10, ...weeks.map((week) => (week.sparring + week.conditioning) / 60));
    const magnitude = 10 ** Math.floor(Math.log10(most));
    return (
        magnitude * ([1, 1.2, 1.6, 2, 3, 4, 6, 8].find((step) => step * magnitude >= most) ?? 10)
    );
};

const describe = (week: Week): string =>
    t('log.spokenWeek', {
        date: dayjs(week.startsAt).format(t('log.spokenWeekFormat')),
        sparring: Math.round(week.sparring / 6) / 10,
        conditioning: Math.round(week.conditioning / 6) / 10,
    });

export const WeeksChart: FC<{ weeks: Week[] }> = ({ weeks }) => {
    const { colors } = useUnistyles().theme;
    const top = scaleTop(weeks);
    const marks = [top, top / 2, 0];
    const heightOf = (seconds: number): number =>
        seconds === 0 ? 0 : Math.max(THINNEST, (seconds / 60 / top) * PLOT_HEIGHT);
    const floor = PLOT_HEIGHT + LABEL_HEIGHT / 2;
    const slot = 100 / weeks.length;

    return (
        <View accessible role="img" aria-label={weeks.map(describe).join('. ')} testID="log-chart">
            <View style={styles.plot}>
                <View style={styles.scale}>
                    {marks.map((minutes) => (
                        <AppText key={minutes} kind="tag" tone="muted" allowFontScaling={false}>
                            {minutes}
                        </AppText>
                    ))}
                </View>
                <View style={styles.bars}>
                    <Svg width="100%" height={PLOT_HEIGHT + LABEL_HEIGHT}>
                        {marks.map((minutes) => {
                            const y = floor - heightOf(minutes * 60);
                            return (
                                <Line
                                    key={minutes}
                                    x1={0}
                                    x2="100%"
                                    y1={y}
                                    y2={y}
                                    stroke={colors.line}
                                />
                            );
                        })}
                        {weeks.flatMap((week, index) =>
                            CATEGORIES.filter((category) => week[category] > 0).map((category) => (
                                <Rect
                                    key={`${index}-${category}`}
                                    testID={`log-bar-${index}-${category}`}
                                    x={`${slot * (index + (1 - BAR_SHARE) / 2)}%`}
                                    width={`${slot * BAR_SHARE}%`}
                                    y={
                                        floor -
                                        heightOf(week.sparring) -
                                        (category === 'conditioning'
                                            ? heightOf(week.conditioning)
                                            : 0)
                                    }
                                    height={heightOf(week[category])}
                                    fill={colors[category]}
                                />
                            )),
                        )}
                    </Svg>
                </View>
            </View>
            <View style={styles.weeks}>
                {weeks.map(({ startsAt }) => (
                    <AppText
                        key={startsAt}
                        kind="tag"
                        tone="muted"
                        allowFontScaling={false}
                        style={styles.week}
                    >
                        {dayjs(startsAt).format(t('log.weekFormat'))}
                    </AppText>
                ))}
            </View>
        </View>
    );
};
