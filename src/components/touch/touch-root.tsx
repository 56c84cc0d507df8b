import type { FC, PropsWithChildren } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { noteDown, noteLift, pressedControl, type Touch } from '@/services/touch-guard';

const touchOf = ({ nativeEvent }: GestureResponderEvent): Touch => ({
    x: nativeEvent.pageX,
    y: nativeEvent.pageY,
    control: nativeEvent.target,
});

const takeIfStray = (event: GestureResponderEvent): boolean => {
    const { touches, changedTouches } = event.nativeEvent;
    if (touches.length === changedTouches.length) noteDown(touchOf(event));
    return pressedControl() === null;
};

/** The root of the app and of each dialog. It takes a stray touch before any control gets it. */
export const TouchRoot: FC<PropsWithChildren> = ({ children }) => (
    <GestureHandlerRootView
        onStartShouldSetResponderCapture={takeIfStray}
        onTouchEnd={(event) => noteLift(touchOf(event))}
    >
        {children}
    </GestureHandlerRootView>
);
