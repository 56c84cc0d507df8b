import type { FlashListRef } from '@shopify/flash-list';
import { router, useFocusEffect } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useMemo, useRef, useState, type FC, type ReactElement } from 'react';

import { RoundButton } from '@/components/buttons/round-button';
import { EmptyLine } from '@/components/layout/empty-line';
import { LongList } from '@/components/layout/long-list';
import { Page } from '@/components/layout/page';
import { usePageWidth } from '@/components/layout/use-page-width';
import { AppText } from '@/components/primitives/app-text';
import { Flex } from '@/components/primitives/flex';
import type { Preset } from '@/domain/preset';
import { t } from '@/locale/i18n';
import { BUILT_IN_PRESETS } from '@/stores/built-in-presets';
import { usePresets } from '@/stores/presets';
import { units } from '@/theme/themes';

import { AudioBanner } from './components/audio-banner';
import { CARD_GAP, PresetCard } from './components/preset-card';
import { PresetMenu } from './components/preset-menu';
import { noteDrag, noteScroll } from './hand-scroll';

const HEADING = { paddingHorizontal: units(2), paddingVertical: units(1) };

/** FlashList's own columns keep the heights of a layout that has gone, so it is given whole rows. */
const inRows = (presets: Preset[], columns: number): Preset[][] =>
    Array.from({ length: Math.ceil(presets.length / columns) }, (_, row) =>
        presets.slice(row * columns, (row + 1) * columns),
    );

export const PresetsScreen: FC = () => {
    const own = usePresets(({ presets }) => presets);
    const [menuFor, setMenuFor] = useState<Preset | null>(null);

    // One column or two: either way the four built-ins make a full block.
    const { contentWidth, sideMargin, isWide } = usePageWidth();
    const columns = isWide ? 2 : 1;
    const cellWidth = Math.floor((contentWidth + CARD_GAP) / columns);
    const rows = useMemo(() => inRows([...BUILT_IN_PRESETS, ...own], columns), [own, columns]);
    const firstOwnRow = BUILT_IN_PRESETS.length / columns;

    // A preset that has just been added at the end, or moved to the top, may be out of sight.
    const list = useRef<FlashListRef<Preset[]>>(null);
    const seen = useRef(own);
    useFocusEffect(
        useCallback(() => {
            const added = own.length - seen.current.length;
            if (added === 1) list.current?.scrollToEnd({ animated: false });
            if (added === 0 && own[0]?.id !== seen.current[0]?.id) {
                void list.current?.scrollToIndex({
                    index: firstOwnRow,
                    viewPosition: 0.5,
                    animated: false,
                });
            }
            seen.current = own;
        }, [own, firstOwnRow]),
    );

    const renderRow = ({ item, index }: { item: Preset[]; index: number }): ReactElement => (
        <>
            {index === firstOwnRow && (
                <AppText kind="strong" tone="muted" role="heading" style={HEADING}>
                    {t('presets.own')}
                </AppText>
            )}
            <Flex row>
                {item.map((preset, column) => (
                    <PresetCard
                        key={column}
                        preset={preset}
                        cellWidth={cellWidth}
                        onMenu={setMenuFor}
                    />
                ))}
            </Flex>
        </>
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
            <LongList
                ref={list}
                data={rows}
                itemsPerRow={columns}
                renderItem={renderRow}
                ListHeaderComponent={AudioBanner}
                ListFooterComponent={
                    own.length === 0 ? <EmptyLine>{t('presets.empty')}</EmptyLine> : null
                }
                contentContainerStyle={{ paddingHorizontal: sideMargin - CARD_GAP / 2 }}
                // A list that fits has no reason to take a sliding touch away from a card.
                alwaysBounceVertical={false}
                // A browser reports a drag only as a moving touch.
                onTouchMove={noteDrag}
                onScrollBeginDrag={noteDrag}
                onScroll={noteScroll}
            />
            {menuFor && <PresetMenu preset={menuFor} onClose={() => setMenuFor(null)} />}
        </Page>
    );
};
