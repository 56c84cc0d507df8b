/** Every control that a finger can reach without scrolling, with a point on it. */
export const reachableControls = (page) =>
    page.evaluate(() => {
        const roles = ['button', 'tab', 'radio', 'switch', 'slider', 'link', 'checkbox'];
        // A sheet's backdrop is hidden from screen readers, so it has no role but a tab index.
        const selector = `button, input, textarea, [role=none][tabindex], [role=presentation][tabindex], ${roles.map((role) => `[role=${role}]`)}`;
        return [...document.querySelectorAll(selector)].flatMap((control) => {
            const { x, y, width, height } = control.getBoundingClientRect();
            const isOnControl = (point) => {
                const hit = document.elementFromPoint(point.x, point.y);
                return (
                    hit && (control.contains(hit) || hit.closest('[tabindex]')?.contains(control))
                );
            };
            // The middle of a backdrop may lie under its sheet.
            const point = [0.5, 0.2]
                .map((down) => ({ x: x + width / 2, y: y + height * down }))
                .find(isOnControl);
            if (!point) return [];
            return {
                ...point,
                name: control.ariaLabel ?? control.textContent,
                box: { x, y, width, height },
            };
        });
    });
