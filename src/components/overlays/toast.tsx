import { useIsFocused } from 'expo-router';
import type { FC } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { t } from '@/locale/i18n';
import { useNotice } from '@/stores/notice';
import { useSaveFailed, vault } from '@/stores/saving';
import { units } from '@/theme/themes';

import { AppText } from '../primitives/app-text';
import { Touchable } from '../primitives/touchable';
import { useAnnouncement } from '../primitives/use-announcement';

const MESSAGE = { flex: 1, paddingLeft: units(4) };

const styles = StyleSheet.create((theme) => ({
    toast: {
        position: 'absolute',
        top: 0,
        right: 0,
        bottom: 0,
        // Further left than the title, whose first letter would show past the rounded end.
        left: -theme.units(1.5),
        flexDirection: 'row',
        alignItems: 'center',
        borderRadius: theme.radius.pill,
        backgroundColor: theme.colors.text,
    },
    retry: {
        alignSelf: 'stretch',
        paddingHorizontal: theme.units(4),
        justifyContent: 'center',
        borderRadius: theme.radius.pill,
        backgroundColor: theme.colors.accent,
    },
}));

const Message: FC<{ text: string; canRetry: boolean }> = ({ text, canRetry }) => {
    const isInView = useIsFocused();
    useAnnouncement(isInView ? text : null);
    if (!isInView) return null;

    return (
        <View role="alert" aria-live="assertive" testID="toast" style={styles.toast}>
            <AppText kind="strong" tone="onInverse" maxFontSizeMultiplier={1.1} style={MESSAGE}>
                {text}
            </AppText>
            {canRetry && (
                <Touchable testID="toast-retry" onPress={vault.flush} style={styles.retry}>
                    <AppText kind="strong" tone="onBright" maxFontSizeMultiplier={1.1}>
                        {t('actions.retry')}
                    </AppText>
                </Touchable>
            )}
        </View>
    );
};

/** Covers its parent. "Could not save" stays until all is stored, and a notice passes by itself. */
export const Toast: FC = () => {
    const saveFailed = useSaveFailed();
    const notice = useNotice();
    const key = saveFailed ? 'saveFailed' : notice;
    return key && <Message text={t(`notices.${key}`)} canRetry={saveFailed} />;
};
