import { useWindowDimensions } from 'react-native';

import { usePageWidth } from '@/components/layout/use-page-width';

/** Two steppers share a row that is this wide, at the usual text size. */
const PAIR_WIDTH = 280;
/** Steppers and chips follow the system's text size up to this. */
export const LARGEST_TEXT = 1.3;

interface FieldRoom {
    /** Of one column of the form. */
    width: number;
    fitsPair: boolean;
}

export const useFieldRoom = (): FieldRoom => {
    const { columnWidth: width } = usePageWidth();
    const { fontScale } = useWindowDimensions();
    return { width, fitsPair: width >= PAIR_WIDTH * Math.min(fontScale, LARGEST_TEXT) };
};
