import type { FC, PropsWithChildren, Ref } from 'react';
import type { FlexStyle, ViewProps } from 'react-native';

import { View } from './plain';

interface FlexProps
    extends
        Omit<FlexStyle, 'flexDirection' | 'flexWrap'>,
        Pick<ViewProps, 'testID' | 'accessible'> {
    row?: boolean;
    wrap?: boolean;
    ref?: Ref<View>;
}

/** Arranges its children, in a column unless it is a `row`. It paints nothing. */
export const Flex: FC<PropsWithChildren<FlexProps>> = ({
    row,
    wrap,
    ref,
    testID,
    accessible,
    children,
    ...layout
}) => (
    <View
        {...{ ref, testID, accessible, children }}
        // A phone drops a view that only lays out its children, and then cannot measure it.
        collapsable={!ref}
        style={{
            ...layout,
            flexDirection: row ? 'row' : 'column',
            flexWrap: wrap ? 'wrap' : undefined,
        }}
    />
);
