import {
    AndroidHaptics,
    impactAsync,
    ImpactFeedbackStyle,
    performAndroidHapticsAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

export const pulse = (): void => {
    // On Android, only this kind of feedback works without the VIBRATE permission.
    const pulsed =
        Platform.OS === 'android'
            ? performAndroidHapticsAsync(AndroidHaptics.Long_Press)
            : impactAsync(ImpactFeedbackStyle.Heavy);
    // A device that cannot vibrate still has the gong and the colour.
    pulsed.catch(() => {});
};
