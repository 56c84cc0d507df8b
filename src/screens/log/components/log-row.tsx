import { router } from 'expo-router';
import { memo } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/primitives/app-text';
import { CategoryBadge } from '@/components/primitives/category-badge';
import { Touchable } from '@/components/primitives/touchable';
import { drawnText } from '@/domain/drawn-text';
import { formatTotal } from '@/domain/durations';
import { durationSec } from '@/domain/session';
import type { DatedSession } from '@/domain/weekly-totals';
import { t } from '@/locale/i18n';

import { momentText, type ClockStyle } from '../time-of-day';

const styles = StyleSheet.create((theme) => ({
    card: {
        gap: theme.units(0.5),
        marginBottom: theme.units(2),
        paddingHorizontal: theme.units(5),
        paddingVertical: theme.units(4),
        borderRadius: theme.radius.card,
        backgroundColor: theme.colors.surface,
    },
    title: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        columnGap: theme.units(3),
        rowGap: theme.units(1),
    },
    // Left-aligned in any script, like the rest of the row.
    usersWords: { flexShrink: 1, textAlign: 'left' },
}));

export const LogRow = memo<{ dated: DatedSession; clock: ClockStyle }>(function LogRow({
    dated: { session, startedAt },
    clock,
}) {
    const note = drawnText(session.note).replace(/\s+/g, ' ').trim();
    return (
        <Touchable
            testID="log-row"
            onPress={() =>
                router.navigate({ pathname: '/session/[id]', params: { id: session.id } })
            }
            style={styles.card}
        >
            <View style={styles.title}>
                <AppText kind="heading" numberOfLines={2} style={styles.usersWords}>
                    {drawnText(session.presetName)}
                </AppText>
                <CategoryBadge category={session.category} />
            </View>
            <AppText kind="strong">
                {t('log.rounds', {
                    done: session.roundsCompleted,
                    planned: session.plannedRounds,
                    duration: formatTotal(durationSec(session)),
                })}{' '}
                <AppText kind="detail" tone="muted">
                    {t('log.workAndRest')}
                </AppText>
            </AppText>
            <AppText kind="detail" tone="muted">
                {`${momentText(startedAt, 'row', clock)} · ${t(`session.${session.status}`)}`}
            </AppText>
            {note !== '' && (
                <AppText kind="detail" numberOfLines={1} style={styles.usersWords}>
                    {note}
                </AppText>
            )}
        </Touchable>
    );
});
