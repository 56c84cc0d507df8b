import type { FC, PropsWithChildren, Ref } from 'react';
import type { View } from 'react-native';

import { units } from '@/theme/themes';

import { AppText } from '../primitives/app-text';
import { Flex } from '../primitives/flex';
import { ProblemLine } from './problem-line';

export interface FieldProps {
    label: string;
    /** Null while nothing is wrong. Leave it out if nothing ever can be. */
    problem?: string | null;
    ref?: Ref<View>;
}

const LABEL = { marginTop: units(0.5), paddingHorizontal: units(1), fontSize: 15, lineHeight: 20 };
/** A second line grows upwards, into the gap above the label. */
const PROBLEM = { left: units(1), right: 0, bottom: 0 };

/** A label and what it names. A problem takes the label's place, so that no control moves. */
export const Field: FC<PropsWithChildren<FieldProps>> = ({ label, problem, ref, children }) => {
    const heading = (
        <AppText kind="strong" tone="muted" style={{ ...LABEL, opacity: problem ? 0 : 1 }}>
            {label}
        </AppText>
    );
    return (
        <Flex ref={ref} gap={units(1.5)}>
            {problem === undefined ? (
                heading
            ) : (
                <Flex>
                    {heading}
                    <ProblemLine problem={problem} style={PROBLEM} />
                </Flex>
            )}
            {children}
        </Flex>
    );
};
