/**
 * A browser clicks whatever is under a finger as it lifts, even a screen that a hold has just
 * opened. Phones never do. This drops a click that lands away from where its touch began.
 */
export const dropGhostClicks = (): void => {
    let pressed: Element | null = null;

    const notePress = ({ target }: PointerEvent): void => {
        pressed = (target as Element).closest('[tabindex]') ?? (target as Element);
    };
    const dropIfGhost = (event: MouseEvent): void => {
        const target = event.target as Element;
        const isFromKeyboard = event.detail === 0;
        if (isFromKeyboard || !pressed || pressed.contains(target) || target.contains(pressed))
            return;
        event.preventDefault();
        event.stopPropagation();
    };

    window.addEventListener('pointerdown', notePress, true);
    window.addEventListener('mousedown', dropIfGhost, true);
    window.addEventListener('click', dropIfGhost, true);
};
