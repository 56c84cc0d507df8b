import { useState } from 'react';

/** A list that moved this recently is still gliding. */
const GLIDE_MS = 150;

export interface HandScroll {
    noteDrag: () => void;
    noteScroll: () => void;
    /** Call it as a touch lands. The result says whether that touch has stopped or moved the list. */
    watchTouch: () => () => boolean;
}

const followList = (): HandScroll => {
    let isDragged = false;
    let movedAt = -Infinity;
    return {
        noteDrag: () => {
            isDragged = true;
        },
        noteScroll: () => {
            if (isDragged) movedAt = performance.now();
        },
        watchTouch: () => {
            const since = performance.now() - GLIDE_MS;
            if (movedAt < since) isDragged = false;
            return () => movedAt >= since;
        },
    };
};

/** Follows the scrolling that a hand causes, as opposed to the app or the keyboard's focus. */
export const useHandScroll = (): HandScroll => useState(followList)[0];
