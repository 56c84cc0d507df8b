import type { FC } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/primitives/app-text';
import { Touchable } from '@/components/primitives/touchable';
import { useAnnouncement } from '@/components/primitives/use-announcement';
import { t } from '@/locale/i18n';
import { useNotice } from '@/stores/notice';
import { useRun } from '@/stores/run';
import { useSaveFailed, vault } from '@/stores/saving';

/** Clears the tab bar, and the footer of a form. */
const ABOVE_BOTTOM = 84;

const styles = StyleSheet.create((theme) => ({
    toast: {
        position: 'absolute',
        alignSelf: 'center',
        maxWidth: '92%',
        flexDirection: 'row',
        alignItems: 'center',
        minHeight: theme.touchTarget,
        borderRadius: theme.radius.pill,
        backgroundColor: theme.colors.text,
    },
    message: { flexShrink: 1, paddingHorizontal: theme.units(5) },
    retry: {
        minHeight: theme.touchTarget,
        paddingHorizontal: theme.units(5),
        justifyContent: 'center',
        borderRadius: theme.radius.pill,
        backgroundColor: theme.colors.accent,
    },
}));

/** "Could not save" stays until all is stored. A notice passes by itself. */
export const Toast: FC = () => {
    const { top, bottom } = useSafeAreaInsets();
    const saveFailed = useSaveFailed();
    const notice = useNotice();
    const isRunning = useRun(({ run }) => run !== null);
    const key = saveFailed ? 'saveFailed' : !isRunning && notice;
    const message = key ? t(`notices.${key}`) : null;

    useAnnouncement(message);
    if (!message) return null;

    return (
        <View
            role="alert"
            aria-live="assertive"
            testID="toast"
            // On Run, the top is the one place where it covers neither digits nor controls.
            style={[styles.toast, isRunning ? { top: top + 4 } : { bottom: bottom + ABOVE_BOTTOM }]}
        >
            <AppText kind="strong" tone="onInverse" style={styles.message}>
                {message}
            </AppText>
            {saveFailed && (
                <Touchable testID="toast-retry" onPress={vault.flush} style={styles.retry}>
                    <AppText kind="strong" tone="onBright">
                        {t('actions.retry')}
                    </AppText>
                </Touchable>
            )}
        </View>
    );
};
