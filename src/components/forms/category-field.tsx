import type { FC } from 'react';

import type { Category } from '@/domain/preset';
import { t } from '@/locale/i18n';

import { Field } from './field';
import { CATEGORY_OPTIONS, OptionRow } from './option-row';

interface CategoryFieldProps {
    value: Category;
    onChange: (category: Category) => void;
}

export const CategoryField: FC<CategoryFieldProps> = (props) => (
    <Field label={t('category.label')}>
        <OptionRow label={t('category.label')} options={CATEGORY_OPTIONS} {...props} />
    </Field>
);
