import { useNavigation, type NativeStackNavigationProp } from 'expo-router';
import { useEffect, type RefObject } from 'react';
import { AccessibilityInfo, type View } from 'react-native';

/** Moves a screen reader to this view once the screen has appeared. Sooner, the event is lost. */
export const useHomeFocus = (view: RefObject<View | null>): void => {
    const navigation = useNavigation<NativeStackNavigationProp<Record<string, undefined>>>();
    useEffect(
        () =>
            navigation.addListener('transitionEnd', () => {
                if (view.current) AccessibilityInfo.sendAccessibilityEvent(view.current, 'focus');
            }),
        [navigation, view],
    );
};
