import { noteDown, noteLift, pressedControl } from '@/services/touch-guard';

const TOUCHES = ['pointerdown', 'pointerup', 'touchstart', 'touchmove', 'touchend'];
const CLICKS = ['mousedown', 'click'];

const filter = (event: Event): void => {
    const { type, target, isPrimary, detail, pageX, pageY, timeStamp } = event as PointerEvent;
    const control = (target as Element).closest('[tabindex], input, textarea') ?? target;
    const touch = { x: pageX, y: pageY, control, at: timeStamp };
    if (type === 'pointerdown' && isPrimary) noteDown(touch);
    if (type === 'pointerup') noteLift(touch);

    // A finger clicks whatever is under it as it lifts, even a screen that opened after it came
    // down. Keys and screen readers click with no detail.
    const isClick = CLICKS.includes(type);
    if (isClick ? detail === 0 || control === pressedControl() : pressedControl()) return;
    event.stopImmediatePropagation();
    if (isClick) event.preventDefault();
};

for (const type of [...TOUCHES, ...CLICKS]) window.addEventListener(type, filter, true);

export { GestureHandlerRootView as TouchRoot } from 'react-native-gesture-handler';
