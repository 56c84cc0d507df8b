import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/primitives/app-text';
import { CategoryBadge } from '@/components/primitives/category-badge';
import { Flex } from '@/components/primitives/flex';
import { Touchable } from '@/components/primitives/touchable';
import { drawnText } from '@/domain/drawn-text';
import { formatTotal } from '@/domain/durations';
import { durationSec, type Session } from '@/domain/session';
import { t } from '@/locale/i18n';
import { units } from '@/theme/themes';

/** Left-aligned in any script, like the rest of the row. */
const USERS_WORDS = { flexShrink: 1, textAlign: 'left' } as const;

const styles = StyleSheet.create((theme) => ({
    card: {
        gap: theme.units(0.5),
        marginBottom: theme.units(2),
        paddingHorizontal: theme.units(5),
        paddingVertical: theme.units(4),
        borderRadius: theme.radius.card,
        backgroundColor: theme.colors.surface,
    },
}));

export const LogRow = memo<{ session: Session; when: string }>(function LogRow({ session, when }) {
    const note = drawnText(session.note).replace(/\s+/g, ' ').trim();
    return (
        <Touchable
            testID="log-row"
            onPress={() =>
                router.navigate({ pathname: '/session/[id]', params: { id: session.id } })
            }
            style={styles.card}
        >
            <Flex
                row
                wrap
                alignItems="center"
                justifyContent="space-between"
                columnGap={units(3)}
                rowGap={units(1)}
            >
                <AppText kind="heading" numberOfLines={2} style={USERS_WORDS}>
                    {drawnText(session.presetName)}
                </AppText>
                <CategoryBadge category={session.category} />
            </Flex>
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
                {`${when} · ${t(`session.${session.status}`)}`}
            </AppText>
            {note !== '' && (
                <AppText kind="detail" numberOfLines={1} style={USERS_WORDS}>
                    {note}
                </AppText>
            )}
        </Touchable>
    );
});
