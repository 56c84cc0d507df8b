import type { FC, PropsWithChildren } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { GestureHandlerRootView as Root } from 'react-native-gesture-handler';

import { noteDown, noteLift, pressedControl } from '@/services/touch-guard';

const takeIfStray = ({ nativeEvent }: GestureResponderEvent): boolean => {
    const { pageX: x, pageY: y, target: control, touches, changedTouches } = nativeEvent;
    // Fingers that land later join the first one's touch.
    if (touches.length === changedTouches.length) noteDown({ x, y, control });
    return pressedControl() === null;
};

const lift = ({ nativeEvent: { pageX: x, pageY: y } }: GestureResponderEvent): void =>
    noteLift({ x, y });

/** The root of the app and of each dialog. It takes a stray touch before any control gets it. */
export const TouchRoot: FC<PropsWithChildren> = (props) => (
    <Root {...props} onStartShouldSetResponderCapture={takeIfStray} onTouchEnd={lift} />
);
