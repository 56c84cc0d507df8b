import { useCallback } from 'react';
import type { PanGesture } from 'react-native-gesture-handler';

import { slidFurtherThan, useRawTouch, type TouchHandlers } from '@/components/touch/use-raw-touch';
import type { Preset } from '@/domain/preset';
import { startRun } from '@/services/run-driver';
import { ignoreTouchesBriefly } from '@/services/touch-guard';
import { useRun } from '@/stores/run';

import type { HandScroll } from './use-hand-scroll';

const LONGEST_SLIDE = 24;

/** A touch starts the preset and a hold opens its menu, unless the touch was for the list. */
export const useCardTouch = (
    preset: Preset,
    scroll: HandScroll,
    onMenu: (preset: Preset) => void,
): PanGesture =>
    useRawTouch(
        useCallback((): TouchHandlers => {
            const wasForList = scroll.watchTouch();
            return {
                hasStrayed: slidFurtherThan(LONGEST_SLIDE),
                onLift: () => {
                    if (!wasForList()) startRun(preset);
                },
                onHold: () => {
                    // Another finger, or the key that is being held, may have started a run.
                    if (wasForList() || useRun.getState().run) return;
                    ignoreTouchesBriefly();
                    onMenu(preset);
                },
            };
        }, [preset, scroll, onMenu]),
    );
