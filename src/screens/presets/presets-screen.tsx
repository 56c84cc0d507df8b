import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { router, useFocusEffect } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useMemo, useRef, useState, type FC } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';

import { RoundButton } from '@/components/buttons/round-button';
import { EmptyLine } from '@/components/layout/empty-line';
import { Page } from '@/components/layout/page';
import { BUILT_IN_PRESETS } from '@/stores/built-in-presets';
import type { Preset } from '@/domain/preset';
import { t } from '@/locale/i18n';
import { startRun } from '@/services/run-driver';
import { usePresets } from '@/stores/presets';

import { CARD_GAP, layOutCards } from './card-grid';
import { AudioBanner } from './components/audio-banner';
import { PresetCard } from './components/preset-card';
import { PresetMenu } from './components/preset-menu';

const styles = StyleSheet.create({
    header: { gap: CARD_GAP, paddingHorizontal: CARD_GAP / 2, paddingBottom: CARD_GAP },
});

const Heading: FC = () => (
    <View style={styles.header}>
        <AudioBanner />
    </View>
);

export const PresetsScreen: FC = () => {
    const own = usePresets(({ presets }) => presets);
    const presets = useMemo(() => [...BUILT_IN_PRESETS, ...own], [own]);
    const [menuFor, setMenuFor] = useState<Preset | null>(null);

    const { left, right } = useSafeAreaInsets();
    const { columns, cardWidth, sideMargin } = layOutCards(
        useWindowDimensions().width - left - right,
    );

    // A new preset joins the end of the list, which may be out of sight.
    const list = useRef<FlashListRef<Preset>>(null);
    const countSeen = useRef(own.length);
    useFocusEffect(
        useCallback(() => {
            if (own.length > countSeen.current) list.current?.scrollToEnd({ animated: false });
            countSeen.current = own.length;
        }, [own.length]),
    );

    return (
        <Page
            testID="presets"
            title={t('tabs.timer')}
            action={
                <RoundButton
                    icon={Plus}
                    label={t('presets.add')}
                    testID="preset-add"
                    onPress={() => router.navigate('/editor')}
                />
            }
        >
            <FlashList
                ref={list}
                data={presets}
                numColumns={columns}
                keyExtractor={({ id }) => id}
                maintainVisibleContentPosition={{ disabled: true }}
                contentContainerStyle={{ paddingHorizontal: sideMargin }}
                ListHeaderComponent={Heading}
                ListFooterComponent={
                    own.length === 0 ? <EmptyLine>{t('presets.empty')}</EmptyLine> : null
                }
                renderItem={({ item }) => (
                    <PresetCard
                        preset={item}
                        width={cardWidth}
                        onStart={startRun}
                        onMenu={setMenuFor}
                    />
                )}
            />
            {menuFor && <PresetMenu preset={menuFor} onClose={() => setMenuFor(null)} />}
        </Page>
    );
};
