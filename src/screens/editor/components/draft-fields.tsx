import { memo, type FC } from 'react';
import { useWindowDimensions } from 'react-native';

import { CategorySwitch } from '@/components/forms/category-switch';
import { TwoColumns } from '@/components/layout/two-columns';
import { usePageWidth } from '@/components/layout/use-page-width';
import type { Draft } from '@/domain/preset';

import { useDraftField, type DraftControl, type DraftField } from '../hooks/use-draft-field';
import { NameInput } from './name-input';
import {
    LengthInput,
    PrepInput,
    RoundsInput,
    SignalInput,
    WarningInput,
    type Length,
} from './number-inputs';

interface InForm {
    control: DraftControl;
}

/** Ties an input to one field, and draws it again only when that field's value or problem changes. */
const boundTo = <Name extends keyof Draft>(name: Name, input: FC<DraftField<Name>>): FC<InForm> => {
    const Input = memo(input);
    return function BoundInput({ control }) {
        return <Input {...useDraftField(control, name)} />;
    };
};

const Name = boundTo('name', NameInput);
const Category = boundTo('category', CategorySwitch);
const Rounds = boundTo('rounds', RoundsInput);
const Work = boundTo<Length>('workSec', LengthInput);
const Rest = boundTo<Length>('restSec', LengthInput);
const Warning = boundTo('warningSec', WarningInput);
const Prep = boundTo('prepSec', PrepInput);
const Signal = boundTo('signalSec', SignalInput);

/** Warning and Get ready share a row that is this wide, at the usual text size. */
const SHARED_ROW_WIDTH = 280;

export const DraftFields = memo<InForm>(function DraftFields(form) {
    const { contentWidth, isWide } = usePageWidth();
    const { fontScale } = useWindowDimensions();
    const warningAndPrep = (
        <TwoColumns
            sideBySide={contentWidth / (isWide ? 2 : 1) >= SHARED_ROW_WIDTH * fontScale}
            first={<Warning {...form} />}
            second={<Prep {...form} />}
        />
    );

    return (
        <>
            <TwoColumns
                sideBySide={isWide}
                first={<Name {...form} />}
                second={<Category {...form} />}
            />
            {isWide ? (
                <>
                    <TwoColumns sideBySide first={<Rounds {...form} />} second={warningAndPrep} />
                    <TwoColumns sideBySide first={<Work {...form} />} second={<Rest {...form} />} />
                </>
            ) : (
                <>
                    <Rounds {...form} />
                    <Work {...form} />
                    <Rest {...form} />
                    {warningAndPrep}
                </>
            )}
            <Signal {...form} />
        </>
    );
});
