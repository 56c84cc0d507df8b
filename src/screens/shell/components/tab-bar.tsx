import type { BottomTabBarProps } from 'expo-router/js-tabs';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Settings from 'lucide-react-native/icons/settings';
import Timer from 'lucide-react-native/icons/timer';
import { memo, type FC } from 'react';
import { Platform, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/primitives/app-text';
import { ThemedIcon } from '@/components/primitives/themed-icon';
import { Touchable } from '@/components/primitives/touchable';
import { t } from '@/locale/i18n';

export const TABS = [
    { route: 'index', name: 'timer', icon: Timer },
    { route: 'log', name: 'log', icon: ChartColumn },
    { route: 'settings', name: 'settings', icon: Settings },
] as const;

/** iOS has no trait for a tab, so VoiceOver would read one as plain text. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

const styles = StyleSheet.create((theme) => ({
    behind: { backgroundColor: theme.colors.background },
    bar: {
        flexDirection: 'row',
        borderTopLeftRadius: theme.radius.bar,
        borderTopRightRadius: theme.radius.bar,
        backgroundColor: theme.colors.surface,
    },
    tab: {
        flex: 1,
        height: theme.units(16),
        alignItems: 'center',
        justifyContent: 'center',
        gap: theme.units(1),
    },
}));

interface TabProps {
    tab: (typeof TABS)[number];
    selected: boolean;
    navigation: BottomTabBarProps['navigation'];
}

/** Memoised, because the bar is drawn again several times in every navigation. */
const Tab = memo<TabProps>(function Tab({ tab: { route, name, icon }, selected, navigation }) {
    const tone = selected ? 'text' : 'muted';
    // The tab's list hears this, through `useScrollToTop`.
    const goToTop = (): void => {
        const { routes, index } = navigation.getState();
        navigation.emit({ type: 'tabPress', target: routes[index]?.key, canPreventDefault: true });
    };
    return (
        <Touchable
            role={TAB_ROLE}
            aria-selected={selected}
            testID={`tab-${name}`}
            onPress={selected ? goToTop : () => navigation.navigate(route)}
            style={styles.tab}
        >
            <ThemedIcon icon={icon} tone={tone} />
            <AppText kind="tag" tone={tone} maxFontSizeMultiplier={1.5}>
                {t(`tabs.${name}`)}
            </AppText>
        </Touchable>
    );
});

export const TabBar: FC<BottomTabBarProps> = ({ state, navigation, insets }) => (
    <View role="navigation" style={styles.behind}>
        <View
            role="tablist"
            style={[
                styles.bar,
                {
                    paddingBottom: insets.bottom,
                    paddingLeft: insets.left,
                    paddingRight: insets.right,
                },
            ]}
        >
            {TABS.map((tab) => (
                <Tab
                    key={tab.route}
                    tab={tab}
                    selected={state.routes[state.index]?.name === tab.route}
                    navigation={navigation}
                />
            ))}
        </View>
    </View>
);
