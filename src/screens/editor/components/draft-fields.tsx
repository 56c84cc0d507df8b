import { memo, type FC } from 'react';
import { useWatch } from 'react-hook-form';

import { CategorySwitch } from '@/components/forms/category-switch';
import { TwoColumns } from '@/components/layout/two-columns';
import { usePageWidth } from '@/components/layout/use-page-width';
import type { Draft } from '@/domain/preset';

import { useDraftField, type DraftControl, type DraftField } from '../hooks/use-draft-field';
import { useFieldRoom } from '../hooks/use-field-room';
import { NameInput } from './name-input';
import {
    LengthInput,
    PrepInput,
    RoundsInput,
    SetsInput,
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
const Sets = boundTo('sets', SetsInput);
const Work = boundTo<Length>('workSec', LengthInput);
const Rest = boundTo<Length>('restSec', LengthInput);
const BreakLength = boundTo<Length>('breakSec', LengthInput);
const Warning = boundTo('warningSec', WarningInput);
const Prep = boundTo('prepSec', PrepInput);

const Break: FC<InForm> = ({ control }) => {
    const hasSets = useWatch({ control, name: 'sets', compute: (sets) => sets > 1 });
    return hasSets && <BreakLength control={control} />;
};

const Signal: FC<InForm> = ({ control }) => (
    <SignalInput
        {...useDraftField(control, 'signalSec')}
        workSec={useWatch({ control, name: 'workSec' })}
    />
);

/** The fields are in the same order in every window: a wide one only puts two on a line. */
export const DraftFields = memo<InForm>(function DraftFields(form) {
    const { isWide } = usePageWidth();
    const { fitsPair } = useFieldRoom();

    return (
        <>
            <TwoColumns
                sideBySide={isWide}
                first={<Name {...form} />}
                second={<Category {...form} />}
            />
            <TwoColumns
                sideBySide={isWide || fitsPair}
                first={<Rounds {...form} />}
                second={<Sets {...form} />}
            />
            <TwoColumns
                sideBySide={isWide}
                first={<Work {...form} />}
                second={
                    <>
                        <Rest {...form} />
                        <Break {...form} />
                    </>
                }
            />
            <TwoColumns
                sideBySide={isWide}
                first={
                    <TwoColumns
                        sideBySide={fitsPair}
                        first={<Warning {...form} />}
                        second={<Prep {...form} />}
                    />
                }
                second={<Signal {...form} />}
            />
        </>
    );
});
