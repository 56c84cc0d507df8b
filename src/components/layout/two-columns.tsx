import type { FC, ReactNode } from 'react';

import { units } from '@/theme/themes';

import { Flex } from '../primitives/flex';

interface TwoColumnsProps {
    /** Otherwise the second goes under the first. */
    sideBySide: boolean;
    first: ReactNode;
    second: ReactNode;
}

/** The views are the same either way, so turning the phone keeps typed text and the keyboard. */
export const TwoColumns: FC<TwoColumnsProps> = ({ sideBySide, first, second }) => (
    <Flex row={sideBySide} gap={units(sideBySide ? 4 : 2)}>
        <Flex flex={sideBySide ? 1 : undefined} gap={units(2)}>
            {first}
        </Flex>
        <Flex flex={sideBySide ? 1 : undefined} gap={units(2)}>
            {second}
        </Flex>
    </Flex>
);
