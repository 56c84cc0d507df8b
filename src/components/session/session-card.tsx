import type { FC } from 'react';
import { Text, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { drawnText } from '@/domain/drawn-text';
import { formatTotal } from '@/domain/durations';
import type { Session } from '@/domain/session';
import { t } from '@/locale/i18n';

import { usePageWidth } from '../layout/use-page-width';
import { AppText } from '../primitives/app-text';

const LOOKS = {
    /** To be read from the gym floor. */
    loud: {
        fill: 'accent',
        ink: 'onBright',
        figures: { upright: 104, wide: 84 },
        value: 'name',
        caption: { kind: 'strong', tone: 'onBright' },
        factGap: 32,
    },
    plain: {
        fill: 'surface',
        ink: 'text',
        figures: { upright: 56, wide: 44 },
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
}

const SIDE_PADDING = 24;
/** The widest that a system font draws a bold digit, as a part of its size. */
const DIGIT_WIDTH = 0.62;

const styles = StyleSheet.create((theme) => ({
    card: (look: Look, isWide: boolean) => ({
        paddingHorizontal: SIDE_PADDING,
        paddingVertical: theme.units(isWide ? 4 : 5),
        borderRadius: theme.radius.card,
        backgroundColor: theme.colors[LOOKS[look].fill],
    }),
    figures: (look: Look, fontSize: number) => ({
        fontSize,
        lineHeight: Math.round(fontSize * 1.08),
        fontWeight: '800',
        color: theme.colors[LOOKS[look].ink],
    }),
    facts: (look: Look, isWide: boolean) => ({
        flexDirection: 'row',
        flexWrap: 'wrap',
        columnGap: LOOKS[look].factGap,
        rowGap: theme.units(2),
        marginTop: theme.units(isWide ? 2 : 4),
    }),
}));

/** What a session came to: its name, its rounds in large figures, its times and its status. */
export const SessionCard: FC<SessionCardProps> = ({ session, look, subtitle, more = [] }) => {
    const { contentWidth, isWide } = usePageWidth();
    const { ink, figures, value: valueKind, caption: captionLook } = LOOKS[look];
    const rounds = `${session.roundsCompleted}/${session.plannedRounds}`;
    const room = contentWidth / (isWide ? 2 : 1) - 2 * SIDE_PADDING;
    const fitting = Math.floor(room / (rounds.length * DIGIT_WIDTH));
    const facts: Fact[] = [
        [t('session.workTime'), formatTotal(session.workSecDone)],
        ...more,
        [t('session.status'), t(`session.${session.status}`)],
    ];

    return (
        <View testID="session-card" style={styles.card(look, isWide)}>
            <AppText kind="name" tone={ink} numberOfLines={3}>
                {drawnText(session.presetName)}
            </AppText>
            {subtitle !== undefined && <AppText {...captionLook}>{subtitle}</AppText>}
            <Text
                allowFontScaling={false}
                style={styles.figures(
                    look,
                    Math.min(isWide ? figures.wide : figures.upright, fitting),
                )}
            >
                {rounds}
            </Text>
            <AppText {...captionLook}>{t('session.rounds')}</AppText>
            <View style={styles.facts(look, isWide)}>
                {facts.map(([caption, value]) => (
                    <View key={caption} accessible>
                        <AppText kind={valueKind} tone={ink}>
                            {value}
                        </AppText>
                        <AppText {...captionLook}>{caption}</AppText>
                    </View>
                ))}
            </View>
        </View>
    );
};
