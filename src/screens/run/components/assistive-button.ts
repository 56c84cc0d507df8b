import type { ViewProps } from 'react-native';

/** Makes a view that follows raw touches a button for screen readers, switches and Tab. */
export const assistiveButton = (label: string, onActivate: () => void): ViewProps => ({
    accessible: true,
    focusable: true,
    role: 'button',
    'aria-label': label,
    accessibilityActions: [{ name: 'activate' }],
    onAccessibilityAction: onActivate,
    onAccessibilityTap: onActivate,
});
