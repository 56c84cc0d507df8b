import type { FC, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { formatTotal } from '@/domain/durations';
import type { Session } from '@/domain/session';
import { t } from '@/locale/i18n';

import { RowGroup } from '../layout/row-group';
import { AppText } from '../primitives/app-text';

interface SessionFactsProps {
    session: Session;
    /** The rows that follow the rounds and the work time, as labels and values. */
    more: [string, ReactNode][];
}

const styles = StyleSheet.create((theme) => ({
    name: { paddingVertical: theme.units(3) },
    fact: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        columnGap: theme.units(3),
        paddingVertical: theme.units(3),
    },
}));

export const SessionFacts: FC<SessionFactsProps> = ({ session, more }) => {
    const facts: [string, ReactNode][] = [
        [t('session.rounds'), `${session.roundsCompleted}/${session.plannedRounds}`],
        [t('session.workTime'), formatTotal(session.workSecDone)],
        ...more,
    ];
    return (
        <RowGroup>
            <AppText kind="name" numberOfLines={3} style={styles.name}>
                {session.presetName}
            </AppText>
            {facts.map(([label, value]) => (
                <View key={label} style={styles.fact}>
                    <AppText tone="muted">{label}</AppText>
                    {typeof value === 'string' ? <AppText kind="heading">{value}</AppText> : value}
                </View>
            ))}
        </RowGroup>
    );
};
