import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type FC } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';

import { PillButton } from '@/components/buttons/pill-button';
import { AppText } from '@/components/primitives/app-text';
import { Flex } from '@/components/primitives/flex';
import { useAnnouncement } from '@/components/primitives/use-announcement';
import { t } from '@/locale/i18n';
import { launch } from '@/services/lifecycle';
import { endRun } from '@/services/run-driver';
import { closeSummary, useRun } from '@/stores/run';
import { GUTTER, units } from '@/theme/themes';

import { AppRoot } from './components/app-root';

const CENTRED = { flexGrow: 1, justifyContent: 'center' } as const;

const styles = StyleSheet.create((theme) => ({
    screen: { backgroundColor: theme.colors.background },
}));

/** Takes the place of every screen when one of them throws. A run goes on until it is ended. */
export const CrashScreen: FC<ErrorBoundaryProps> = ({ retry }) => {
    const { top, bottom } = useSafeAreaInsets();
    const liveStatus = useRun(({ run }) => run && (run.paused ? 'runPaused' : 'runGoesOn'));
    const status = useRun(({ finished }) => (finished ? 'runEnded' : liveStatus));
    useAnnouncement(t('crash.title'));
    // It stands in for the root layout, so a swipe from Recents must be heard here too.
    useEffect(launch, []);
    // If the Summary is what threw, "Try again" must not lead back to it. Its session is in the Log.
    useEffect(closeSummary, []);

    return (
        <AppRoot>
            <ScrollView
                role="main"
                testID="crash"
                style={styles.screen}
                contentContainerStyle={CENTRED}
            >
                <Flex
                    width="100%"
                    maxWidth={units(110)}
                    alignSelf="center"
                    gap={units(4)}
                    padding={GUTTER}
                    marginTop={top}
                    marginBottom={bottom}
                >
                    <AppText kind="name" role="heading">
                        {t('crash.title')}
                    </AppText>
                    <AppText tone="muted">{t('crash.message')}</AppText>
                    {status && <AppText kind="strong">{t(`crash.${status}`)}</AppText>}
                    <PillButton testID="crash-retry" label={t('crash.retry')} onPress={retry} />
                    {liveStatus && (
                        <PillButton
                            testID="crash-end"
                            look="danger"
                            label={t('crash.end')}
                            onPress={endRun}
                        />
                    )}
                </Flex>
            </ScrollView>
        </AppRoot>
    );
};
