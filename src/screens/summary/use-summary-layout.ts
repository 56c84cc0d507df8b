import { useWindowDimensions } from 'react-native';

import { useFormHeight } from '@/components/layout/form-page';
import { usePageWidth } from '@/components/layout/use-page-width';

import { MORE_HEIGHT } from './components/one-more-round';

/** The lime block on an upright phone, which a tablet enlarges. */
const BLOCK = { width: 358, height: 272 };
/** Category beside Note, with the gaps around them. */
const FIELDS_HEIGHT = 152;

interface SummaryLayout {
    isWide: boolean;
    isOnItsSide: boolean;
    /** On a tablet the block spans the page, over the fields. */
    isTablet: boolean;
    zoom: number;
}

export const useSummaryLayout = (): SummaryLayout => {
    const { width, height } = useWindowDimensions();
    const { contentWidth, isWide } = usePageWidth();
    const isOnItsSide = width > height;
    const zoomed = BLOCK.height + (isOnItsSide ? 0 : MORE_HEIGHT);
    const fitting = Math.min(
        (useFormHeight() - FIELDS_HEIGHT) / zoomed,
        contentWidth / BLOCK.width,
    );
    const isTablet = isWide && fitting > 1;
    return { isWide, isOnItsSide, isTablet, zoom: isTablet ? fitting : 1 };
};
