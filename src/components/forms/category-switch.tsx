import type { FC } from 'react';

import { CATEGORIES, type Category } from '@/domain/preset';
import { t } from '@/locale/i18n';

import { OptionRow } from './option-row';

interface CategorySwitchProps {
    value: Category;
    onChange: (category: Category) => void;
}

export const CategorySwitch: FC<CategorySwitchProps> = (props) => (
    <OptionRow
        label={t('category.label')}
        options={CATEGORIES.map((value) => ({ value, label: t(`category.${value}`) }))}
        {...props}
    />
);
