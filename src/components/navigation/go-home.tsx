import { router, useFocusEffect } from 'expo-router';
import { useCallback, type FC } from 'react';

/** Closes every screen that lies over the tabs, and shows this tab. */
export const GoHome: FC<{ tab?: '/' | '/log' }> = ({ tab = '/' }) => {
    useFocusEffect(useCallback(() => router.dismissTo(tab), [tab]));
    return null;
};
