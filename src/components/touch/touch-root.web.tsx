import { isStray, noteLift } from '@/services/touch-guard';

const controlOf = ({ target }: Event): Element =>
    (target as Element).closest('[tabindex], input, textarea') ?? (target as Element);

/** The control under the first finger, or null if that touch is stray. */
let pressed: Element | null = null;

const filter = (event: Event): void => {
    const { type, isPrimary, pageX: x, pageY: y, detail } = event as PointerEvent;
    const control = controlOf(event);
    if (type === 'pointerdown' && isPrimary) pressed = isStray({ x, y, control }) ? null : control;
    if (type === 'pointerup' && pressed) noteLift({ x, y, control: pressed });

    // Keys and screen readers click with no detail. A finger clicks whatever is under it as it
    // lifts, even a screen that has opened since it came down.
    const isClick = type === 'mousedown' || type === 'click';
    if (isClick ? detail === 0 || control === pressed : pressed) return;
    event.stopImmediatePropagation();
    if (isClick) event.preventDefault();
};

for (const type of ['pointerdown', 'pointerup', 'touchstart', 'mousedown', 'click']) {
    window.addEventListener(type, filter, true);
}

export { GestureHandlerRootView as TouchRoot } from 'react-native-gesture-handler';
