import Slider from '@react-native-community/slider';
import { useState, type FC } from 'react';
import {
    Gesture,
    GestureDetector,
    PointerType,
    type GestureUpdateEvent,
    type TapGestureHandlerEventPayload,
} from 'react-native-gesture-handler';

import { View } from '@/components/primitives/plain';
import { t } from '@/locale/i18n';
import { playCue } from '@/services/audio/run-audio';
import { noteLift, pressedControl } from '@/services/touch-guard';
import { changeSettings } from '@/stores/settings';
import { TOUCH_TARGET } from '@/theme/themes';
import { useColors } from '@/theme/use-colors';

interface VolumeSliderProps {
    percent: number;
    /** Is told the volume under a sliding finger, and null when that has lifted. */
    onSlide: (percent: number | null) => void;
}

type Touch = GestureUpdateEvent<TapGestureHandlerEventPayload>;

/** A touch that has moved this far is either a slide or a scroll, by its direction. */
const SLOP = 8;
/** A wrapped hand taps slowly. */
const LONGEST_TAP_MS = 10_000;
/** The thumb's middle stops about this far from each end of the track. */
const TRACK_INSET = 14;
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

/** On a phone the touch guard cannot keep a stray touch from a gesture, so it is asked here. */
const isMeant = ({ pointerType }: Touch): boolean =>
    pointerType !== PointerType.KEY && pressedControl() !== null;

const TARGET = { height: TOUCH_TARGET, justifyContent: 'center' } as const;

/**
 * The library's slider only draws. It would take a swipe that was meant to scroll, on Android it
 * is about 18 dp high, and on iOS VoiceOver cannot move it. The view around it is the
 * control.
 */
export const VolumeSlider: FC<VolumeSliderProps> = ({ percent, onSlide }) => {
    const colors = useColors();
    const [width, setWidth] = useState(0);

    const percentAt = ({ x }: Touch): number =>
        nearestStep((100 * (x - TRACK_INSET)) / (width - 2 * TRACK_INSET));
    const choose = (touch: Touch, hasLifted: boolean): void => {
        if (hasLifted && isMeant(touch)) tryOut(percentAt(touch));
        // A gesture takes its touch from React Native, so the guard would not hear of the lift.
        noteLift({ x: touch.absoluteX, y: touch.absoluteY });
        onSlide(null);
    };
    const slide = Gesture.Pan()
        .withTestId('volume-slide')
        .runOnJS(true)
        .activeOffsetX([-SLOP, SLOP])
        .failOffsetY([-SLOP, SLOP])
        .onUpdate((touch) => onSlide(isMeant(touch) ? percentAt(touch) : null))
        .onEnd(choose);
    const tap = Gesture.Tap()
        .runOnJS(true)
        .maxDistance(SLOP)
        .maxDuration(LONGEST_TAP_MS)
        .onEnd(choose);

    const stepBy = (name: string): void => {
        if (STEPS[name]) tryOut(percent + STEPS[name]);
    };
    // React Native's types have no key events.
    const keyProps = { onKeyDown: ({ key }: { key: string }): void => stepBy(key) };

    return (
        <GestureDetector gesture={Gesture.Race(slide, tap)} touchAction="pan-y">
            <View
                {...keyProps}
                testID="setting-gongVolume"
                accessible
                tabIndex={0}
                // `role="slider"` gives iOS no trait.
                accessibilityRole="adjustable"
                aria-label={t('settings.gongVolume')}
                aria-valuemin={0}
                aria-valuemax={100}
                aria-valuenow={percent}
                aria-valuetext={t('settings.percent', { percent })}
                accessibilityActions={ACTIONS}
                onAccessibilityAction={({ nativeEvent }) => stepBy(nativeEvent.actionName)}
                pointerEvents="box-only"
                onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
                style={TARGET}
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
        </GestureDetector>
    );
};
