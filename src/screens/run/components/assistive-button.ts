import type { NativeSyntheticEvent, ViewProps } from 'react-native';

/** Views take these on Android and in a browser, but React Native's types leave them out. */
interface KeyProps {
    onClick: (event: NativeSyntheticEvent<{ detail?: number; pointerType?: string }>) => void;
    onKeyDown: (event: NativeSyntheticEvent<{ key: string }>) => void;
    onKeyUp: KeyProps['onKeyDown'];
}

// In a browser these two keys arrive as raw touches, so they must not also click.
const preventClick: KeyProps['onKeyDown'] = (event) => {
    if (['Enter', ' '].includes(event.nativeEvent.key)) event.preventDefault();
};

/** Makes a view that is worked by raw touches a button for screen readers, switches and keys. */
export const assistiveButton = (label: string, onActivate: () => void): ViewProps & KeyProps => ({
    accessible: true,
    focusable: true,
    role: 'button',
    'aria-label': label,
    accessibilityActions: [{ name: 'activate' }],
    onAccessibilityAction: onActivate,
    onAccessibilityTap: onActivate,
    // A click with no pointer behind it comes from a browser's screen reader or Android's keyboard.
    onClick: ({ nativeEvent: { detail, pointerType } }) => {
        if (!detail && !pointerType) onActivate();
    },
    onKeyDown: preventClick,
    onKeyUp: preventClick,
});
