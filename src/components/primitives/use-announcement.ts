import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Goes with `aria-live`, which Android and browsers follow and iOS does not have. */
export const useAnnouncement = (message: string | null | undefined): void => {
    useEffect(() => {
        if (message && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
    }, [message]);
};
