import { Children, Fragment, type FC, type PropsWithChildren } from 'react';

import { RADIUS, units } from '@/theme/themes';
import { useColors } from '@/theme/use-colors';

import { View } from '../primitives/plain';

const CARD = { paddingHorizontal: units(5), paddingVertical: units(2), borderRadius: RADIUS.card };

/** A flat card with a rule between its rows. */
export const RowGroup: FC<PropsWithChildren> = ({ children }) => {
    const { surface, line } = useColors();
    return (
        <View style={{ ...CARD, backgroundColor: surface }}>
            {Children.toArray(children).map((row, index) => (
                <Fragment key={index}>
                    {index > 0 && <View style={{ height: 1, backgroundColor: line }} />}
                    {row}
                </Fragment>
            ))}
        </View>
    );
};
