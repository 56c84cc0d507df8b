import Slider from '@react-native-community/slider';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useState, type FC } from 'react';
import { View } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { IconRow } from '@/components/layout/icon-row';
import { AppText } from '@/components/primitives/app-text';
import { t } from '@/locale/i18n';
import { playCue } from '@/services/audio/run-audio';
import { changeSettings, useSettings } from '@/stores/settings';

import { useSidewaysSlide } from '../hooks/use-sideways-slide';

const STEP = 5;
/** By a screen reader's action or a browser's key. */
const STEPS: Record<string, number> = {
    decrement: -STEP,
    ArrowLeft: -STEP,
    ArrowDown: -STEP,
    increment: STEP,
    ArrowRight: STEP,
    ArrowUp: STEP,
};
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

const nearestStep = (percent: number): number =>
    Math.min(100, Math.max(0, Math.round(percent / STEP) * STEP));

const tryOut = (percent: number): void => {
    changeSettings({ gongVolume: nearestStep(percent) / 100 });
    playCue('gong');
};

const styles = StyleSheet.create((theme) => ({
    target: { height: theme.touchTarget, justifyContent: 'center' },
}));

/**
 * The library's slider only draws. It would take a swipe that was meant to scroll, on Android it
 * is about 18 dp high, and on iOS VoiceOver cannot move it. The view around it is the
 * control.
 */
export const VolumeRow: FC<{ onSliding: (isSliding: boolean) => void }> = ({ onSliding }) => {
    const { colors } = useUnistyles().theme;
    const stored = Math.round(useSettings(({ gongVolume }) => gongVolume) * 100);
    const [underFinger, setUnderFinger] = useState<number | null>(null);
    const percent = underFinger ?? stored;
    const label = t('settings.gongVolume');
    const percentText = t('settings.percent', { percent });

    const touchProps = useSidewaysSlide({
        onSlide: (fraction) => {
            setUnderFinger(fraction === null ? null : nearestStep(fraction * 100));
            onSliding(fraction !== null);
        },
        onChoose: (fraction) => tryOut(fraction * 100),
    });

    const stepBy = (name: string): void => {
        if (STEPS[name]) tryOut(percent + STEPS[name]);
    };
    // React Native's types have no key events.
    const keyProps = { onKeyDown: ({ key }: { key: string }): void => stepBy(key) };

    return (
        <View>
            <IconRow icon={Volume2} label={label}>
                <AppText kind="strong" tone="muted">
                    {percentText}
                </AppText>
            </IconRow>
            <View
                {...touchProps}
                {...keyProps}
                testID="setting-gongVolume"
                accessible
                tabIndex={0}
                // `role="slider"` gives iOS no trait.
                accessibilityRole="adjustable"
                aria-label={label}
                aria-valuemin={0}
                aria-valuemax={100}
                aria-valuenow={percent}
                aria-valuetext={percentText}
                accessibilityActions={ACTIONS}
                onAccessibilityAction={({ nativeEvent }) => stepBy(nativeEvent.actionName)}
                pointerEvents="box-only"
                style={styles.target}
            >
                <Slider
                    role="none"
                    accessible={false}
                    importantForAccessibility="no"
                    maximumValue={100}
                    step={STEP}
                    value={percent}
                    minimumTrackTintColor={colors.trackOn}
                    maximumTrackTintColor={colors.trackOff}
                    thumbTintColor={colors.text}
                />
            </View>
        </View>
    );
};
