import type { FC } from 'react';
import { Text, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { drawnText } from '@/domain/drawn-text';
import { formatTotal } from '@/domain/durations';
import type { Session } from '@/domain/session';
import { t } from '@/locale/i18n';
import { units } from '@/theme/themes';

import { useFormHeight } from '../layout/form-page';
import { usePageWidth } from '../layout/use-page-width';
import { AppText } from '../primitives/app-text';
import { Flex } from '../primitives/flex';

const LOOKS = {
    /** To be read from the gym floor. */
    loud: {
        fill: 'accent',
        ink: 'onBright',
        figures: { upright: 104, compact: 84 },
        value: 'name',
        caption: { kind: 'strong', tone: 'onBright' },
        factGap: 32,
    },
    plain: {
        fill: 'surface',
        ink: 'text',
        figures: { upright: 56, compact: 44 },
        value: 'strong',
        caption: { kind: 'detail', tone: 'muted' },
        factGap: 16,
    },
} as const;

type Look = keyof typeof LOOKS;
type Fact = [caption: string, value: string];

interface SessionCardProps {
    session: Session;
    look: Look;
    /** A line under the name. */
    subtitle?: string;
    /** What to show between the work time and the status. */
    more?: Fact[];
    /** For a card that spans a tablet: how much larger it is than on an upright phone. */
    zoom?: number;
}

const SIDE_PADDING = 24;
/** The widest that a system font draws a bold digit, and its line, as parts of its size. */
const DIGIT = { width: 0.62, height: 1.08 };
/** What a compact card needs around its figures, and the smallest that they get. */
const COMPACT = { otherHeight: 110, captionWidth: 64, leastSize: 44 };

const styles = StyleSheet.create((theme) => ({
    card: (look: Look, isCompact: boolean, zoom: number) => ({
        paddingHorizontal: SIDE_PADDING * zoom,
        paddingVertical: theme.units(isCompact ? 3 : 5) * zoom,
        borderRadius: theme.radius.card,
        backgroundColor: theme.colors[LOOKS[look].fill],
    }),
    figures: (look: Look, fontSize: number) => ({
        fontSize,
        lineHeight: Math.floor(fontSize * DIGIT.height),
        fontWeight: '800',
        color: theme.colors[LOOKS[look].ink],
    }),
}));

/** The figures are as large as the look wants them, where the card has the room. */
const useFigureSize = (text: string, look: Look, isCompact: boolean, zoom: number): number => {
    const { contentWidth, columnWidth } = usePageWidth();
    const tallest = (useFormHeight() - COMPACT.otherHeight) / DIGIT.height;
    const { upright, compact } = LOOKS[look].figures;
    const [width, wanted] = isCompact
        ? [
              columnWidth - COMPACT.captionWidth,
              Math.min(compact, Math.max(COMPACT.leastSize, tallest)),
          ]
        : [contentWidth, upright * zoom];
    const widest = (width - 2 * SIDE_PADDING * zoom) / (text.length * DIGIT.width);
    return Math.floor(Math.min(wanted, widest));
};

/** What a session came to: its name, its rounds in large figures, its times and its status. */
export const SessionCard: FC<SessionCardProps> = (props) => {
    const { session, look, subtitle, more = [], zoom = 1 } = props;
    const { isWide } = usePageWidth();
    const { ink, value: valueKind, factGap } = LOOKS[look];
    const captionLook = { ...LOOKS[look].caption, zoom };
    // It stands beside the fields, where a phone on its side has little height.
    const isCompact = isWide && zoom === 1;
    // A wide Summary has to fit its window, so there a long name shrinks and does not wrap.
    const hasOneLineName = isWide && look === 'loud';
    const rounds = `${session.roundsCompleted}/${session.plannedRounds}`;
    const figureSize = useFigureSize(rounds, look, isCompact, zoom);
    const facts: Fact[] = [
        [t('session.workTime'), formatTotal(session.workSecDone)],
        ...more,
        [t('session.status'), t(`session.${session.status}`)],
    ];

    return (
        <View testID="session-card" style={styles.card(look, isCompact, zoom)}>
            <AppText
                kind="name"
                tone={ink}
                zoom={zoom}
                numberOfLines={hasOneLineName ? 1 : 3}
                adjustsFontSizeToFit={hasOneLineName}
            >
                {drawnText(session.presetName)}
            </AppText>
            {subtitle !== undefined && <AppText {...captionLook}>{subtitle}</AppText>}
            <Flex
                row={isCompact}
                wrap
                alignItems={isCompact ? 'baseline' : 'flex-start'}
                columnGap={units(2)}
            >
                <Text allowFontScaling={false} style={styles.figures(look, figureSize)}>
                    {rounds}
                </Text>
                <AppText {...captionLook}>{t('session.rounds')}</AppText>
            </Flex>
            <Flex
                row
                wrap
                columnGap={factGap * zoom}
                rowGap={units(2)}
                marginTop={units(isCompact ? 1 : 4) * zoom}
            >
                {facts.map(([caption, value]) => (
                    <Flex key={caption} accessible>
                        <AppText kind={valueKind} tone={ink} zoom={zoom}>
                            {value}
                        </AppText>
                        <AppText {...captionLook}>{caption}</AppText>
                    </Flex>
                ))}
            </Flex>
        </View>
    );
};
