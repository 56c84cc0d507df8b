import { memo, type FC } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { Category } from '@/domain/preset';
import { t } from '@/locale/i18n';
import { units } from '@/theme/themes';

import { AppText } from './app-text';
import { Flex } from './flex';

const DOT_GAP = units(1.5);

const styles = StyleSheet.create((theme) => ({
    pill: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: DOT_GAP,
        paddingHorizontal: theme.units(2.5),
        paddingVertical: 3,
        borderRadius: theme.radius.pill,
        backgroundColor: theme.colors.badge,
    },
    dot: (category: Category) => ({
        width: theme.units(2),
        height: theme.units(2),
        borderRadius: theme.radius.pill,
        backgroundColor: theme.colors[category],
    }),
}));

export const CategoryBadge = memo<{ category: Category }>(function CategoryBadge({ category }) {
    return (
        <View style={styles.pill}>
            <View style={styles.dot(category)} />
            <AppText kind="tag">{t(`category.${category}`)}</AppText>
        </View>
    );
});

/** The badge without its pill, for a legend, which must not look like something to press. */
export const CategoryKey: FC<{ category: Category; label: string }> = ({ category, label }) => (
    <Flex row alignItems="center" gap={DOT_GAP}>
        <View style={styles.dot(category)} />
        <AppText kind="detail" tone="muted" maxFontSizeMultiplier={1.6}>
            {label}
        </AppText>
    </Flex>
);
