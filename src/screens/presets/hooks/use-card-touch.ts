import { useCallback, useRef } from 'react';
import { PointerType, type PanGesture } from 'react-native-gesture-handler';

import { slidFurtherThan, useRawTouch, type TouchHandlers } from '@/components/touch/use-raw-touch';
import type { Preset } from '@/domain/preset';
import { startRun } from '@/services/run-driver';
import { ignoreTouchesBriefly } from '@/services/touch-guard';

import { watchTouch } from '../hand-scroll';

const LONGEST_SLIDE = 24;
/** Android tells a gesture at once, but makes its offer at the next frame, even after a lift. */
const LATE_OFFER_MS = 100;

/**
 * A touch starts the preset and a hold opens its menu, unless the touch was for the list.
 *
 * Every card's gesture hears its own fingers, but the responder system offers a hand only to the
 * control that it touched first. Give `onOffered` to the card's `onStartShouldSetResponderCapture`.
 */
export const useCardTouch = (
    preset: Preset,
    onMenu: (preset: Preset) => void,
): { gesture: PanGesture; onOffered: () => false } => {
    const hasHand = useRef(false);
    const unofferedLiftAt = useRef(-Infinity);
    const gesture = useRawTouch(
        useCallback(
            (_, pointerType): TouchHandlers => {
                const wasForList = watchTouch();
                const isMouse = pointerType === PointerType.MOUSE;
                const isForCard = (): boolean => (hasHand.current || isMouse) && !wasForList();
                return {
                    hasStrayed: slidFurtherThan(LONGEST_SLIDE),
                    onLift: () => {
                        if (isForCard()) startRun(preset);
                        else if (!wasForList()) unofferedLiftAt.current = performance.now();
                    },
                    onHold: () => {
                        if (!isForCard()) return;
                        ignoreTouchesBriefly();
                        onMenu(preset);
                    },
                    onOver: () => (hasHand.current = false),
                };
            },
            [preset, onMenu],
        ),
    );
    const onOffered = (): false => {
        if (performance.now() - unofferedLiftAt.current < LATE_OFFER_MS) startRun(preset);
        else hasHand.current = true;
        return false;
    };
    return { gesture, onOffered };
};
