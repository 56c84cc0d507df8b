import type { FC, PropsWithChildren } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { StyleSheet } from 'react-native-unistyles';

import { t } from '@/locale/i18n';
import { togglePause } from '@/services/run-driver';

import { useSpaceToPause } from '../hooks/use-space-to-pause';
import { useRawTouch, type TouchHandlers } from '@/components/touch/use-raw-touch';
import { assistiveButton } from './assistive-button';

const styles = StyleSheet.create({
    fill: { position: 'absolute', inset: 0, outlineOffset: -4 },
});

const pauseTouch = (): TouchHandlers => ({ onLift: togglePause });

/** The whole screen, under the two controls. */
export const PauseArea: FC<PropsWithChildren<{ paused: boolean }>> = ({ paused, children }) => {
    useSpaceToPause();

    return (
        <GestureDetector gesture={useRawTouch(pauseTouch)}>
            <View collapsable={false} style={styles.fill}>
                {/* Beside the clock, not around it: a screen reader cannot look inside a button. */}
                <View
                    {...assistiveButton(t(paused ? 'run.resume' : 'run.pause'), togglePause)}
                    testID="run-pause"
                    style={styles.fill}
                />
                {children}
            </View>
        </GestureDetector>
    );
};
