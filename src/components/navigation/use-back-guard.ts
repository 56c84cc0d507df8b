import { usePreventRemove } from 'expo-router/react-navigation';

/** While `active`, Back (button or edge swipe) calls `onBack`, and the screen stays. */
export const useBackGuard = (active: boolean, onBack: () => void): void =>
    usePreventRemove(active, () => onBack());
