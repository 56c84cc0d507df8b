import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { Fragment, useCallback, useMemo, useRef, useState, type FC } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { RoundButton } from '@/components/buttons/round-button';
import { EmptyLine } from '@/components/layout/empty-line';
import { Page } from '@/components/layout/page';
import { useKeptPlace } from '@/components/layout/use-kept-place';
import { usePageWidth } from '@/components/layout/use-page-width';
import { AppText } from '@/components/primitives/app-text';
import type { Preset } from '@/domain/preset';
import { t } from '@/locale/i18n';
import { BUILT_IN_PRESETS } from '@/stores/built-in-presets';
import { usePresets } from '@/stores/presets';

import { AudioBanner } from './components/audio-banner';
import { CARD_GAP, PresetCard } from './components/preset-card';
import { PresetMenu } from './components/preset-menu';
import { useFollowedPreset } from './hooks/use-followed-preset';
import { useHandScroll } from './hooks/use-hand-scroll';

/** About one card beyond the window is drawn. */
const DRAW_DISTANCE = 80;
const UNANCHORED = { disabled: true };

const styles = StyleSheet.create((theme) => ({
    builtIns: { flexDirection: 'row', flexWrap: 'wrap' },
    heading: { paddingHorizontal: theme.units(2), paddingVertical: theme.units(1) },
}));

const keyOf = ({ id }: Preset): string => id;

const NoPresets: FC = () => <EmptyLine>{t('presets.empty')}</EmptyLine>;

const ADD_BUTTON = (
    <RoundButton
        icon={Plus}
        label={t('presets.add')}
        testID="preset-add"
        onPress={() => router.navigate('/editor')}
    />
);

export const PresetsScreen: FC = () => {
    const own = usePresets(({ presets }) => presets);
    const [menuFor, setMenuFor] = useState<Preset | null>(null);

    // One column or two: either way the four built-ins make a full block.
    const { contentWidth, sideMargin, isWide } = usePageWidth();
    const columns = isWide ? 2 : 1;
    const cellWidth = Math.floor((contentWidth + CARD_GAP) / columns);

    const list = useRef<FlashListRef<Preset>>(null);
    const scroll = useHandScroll();
    const { startIndex, notePlace } = useKeptPlace(list, columns, own.length);
    const aim = useFollowedPreset(list, own);

    const renderCard = useCallback(
        ({ item }: { item: Preset }) => (
            <PresetCard preset={item} cellWidth={cellWidth} scroll={scroll} onMenu={setMenuFor} />
        ),
        [cellWidth, scroll],
    );

    // The built-ins are the list's header, which is drawn at once. Its items are drawn in batches.
    const hasOwn = own.length > 0;
    const header = useMemo(
        () => (
            <>
                <AudioBanner />
                <View style={styles.builtIns}>
                    {BUILT_IN_PRESETS.map((item) => (
                        <Fragment key={item.id}>{renderCard({ item })}</Fragment>
                    ))}
                </View>
                {hasOwn && (
                    <AppText kind="strong" tone="muted" role="heading" style={styles.heading}>
                        {t('presets.own')}
                    </AppText>
                )}
            </>
        ),
        [hasOwn, renderCard],
    );

    return (
        <Page testID="presets" title={t('tabs.timer')} action={ADD_BUTTON}>
            <FlashList
                key={columns}
                ref={list}
                initialScrollIndex={startIndex}
                data={own}
                numColumns={columns}
                keyExtractor={keyOf}
                renderItem={renderCard}
                ListHeaderComponent={header}
                ListEmptyComponent={NoPresets}
                drawDistance={DRAW_DISTANCE}
                maintainVisibleContentPosition={UNANCHORED}
                contentContainerStyle={{ paddingHorizontal: sideMargin - CARD_GAP / 2 }}
                // A list that fits has no reason to take a sliding touch away from a card.
                alwaysBounceVertical={false}
                onCommitLayoutEffect={aim}
                // A browser reports a drag only as a moving touch.
                onTouchMove={scroll.noteDrag}
                onScrollBeginDrag={scroll.noteDrag}
                onScroll={() => {
                    scroll.noteScroll();
                    notePlace();
                }}
            />
            {menuFor && <PresetMenu preset={menuFor} onClose={() => setMenuFor(null)} />}
        </Page>
    );
};
