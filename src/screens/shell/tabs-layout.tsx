import { Tabs } from 'expo-router/js-tabs';
import type { FC } from 'react';

import { TabBar, TABS } from './components/tab-bar';

export const TabsLayout: FC = () => (
    <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
        {TABS.map(({ route }) => (
            <Tabs.Screen key={route} name={route} />
        ))}
    </Tabs>
);
