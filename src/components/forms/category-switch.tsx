import type { FC } from 'react';

import type { Category } from '@/domain/preset';
import { t } from '@/locale/i18n';

import { CATEGORY_OPTIONS, OptionRow } from './option-row';

interface CategorySwitchProps {
    value: Category;
    onChange: (category: Category) => void;
}

export const CategorySwitch: FC<CategorySwitchProps> = (props) => (
    <OptionRow label={t('category.label')} options={CATEGORY_OPTIONS} {...props} />
);
