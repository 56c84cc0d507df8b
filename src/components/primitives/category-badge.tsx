import type { FC } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { Category } from '@/domain/preset';
import { t } from '@/locale/i18n';

import { AppText } from './app-text';

const styles = StyleSheet.create((theme) => ({
    badge: (category: Category) => ({
        paddingHorizontal: theme.units(2.5),
        paddingVertical: theme.units(1),
        borderRadius: theme.radius.pill,
        backgroundColor: theme.colors[category],
    }),
}));

export const CategoryBadge: FC<{ category: Category }> = ({ category }) => (
    <View style={styles.badge(category)}>
        <AppText kind="tag" tone="onBright">
            {t(`category.${category}`)}
        </AppText>
    </View>
);
