import dayjs from 'dayjs';
import { router } from 'expo-router';
import { memo } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Column } from '@/components/layout/column';
import { AppText } from '@/components/primitives/app-text';
import { CategoryBadge } from '@/components/primitives/category-badge';
import { Touchable } from '@/components/primitives/touchable';
import { formatTotal } from '@/domain/durations';
import { durationSec, type Session } from '@/domain/session';
import { t } from '@/locale/i18n';

const styles = StyleSheet.create((theme) => ({
    card: {
        gap: theme.units(1),
        padding: theme.units(5),
        borderRadius: theme.radius.card,
        backgroundColor: theme.colors.surface,
    },
    line: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        columnGap: theme.units(3),
    },
    name: { flexShrink: 1, textAlign: 'left' },
}));

export const LogRow = memo<{ session: Session }>(function LogRow({ session }) {
    const rounds = t('log.rounds', {
        done: session.roundsCompleted,
        planned: session.plannedRounds,
    });
    return (
        <Column>
            <Touchable
                testID="log-row"
                onPress={() =>
                    router.navigate({ pathname: '/session/[id]', params: { id: session.id } })
                }
                style={styles.card}
            >
                <View style={styles.line}>
                    <AppText kind="heading" numberOfLines={2} style={styles.name}>
                        {session.presetName}
                    </AppText>
                    <CategoryBadge category={session.category} />
                </View>
                <View style={styles.line}>
                    <AppText kind="strong">{`${rounds} · ${formatTotal(durationSec(session))}`}</AppText>
                </View>
                <View style={styles.line}>
                    <AppText kind="detail" tone="muted">
                        {dayjs(session.startedAt).format(t('session.dateFormat'))}
                    </AppText>
                    <AppText kind="detail" tone="muted">
                        {t(`session.${session.status}`)}
                    </AppText>
                </View>
            </Touchable>
        </Column>
    );
});
