import { twoDigits } from '@/domain/durations';
import { keepWithinLimits, type SteppedField } from '@/domain/preset';

export type Direction = 1 | -1;

const HELD_SECONDS = 5;

interface Dial {
    unit?: 'minutes' | 'seconds';
    show: (value: number) => string;
    move: (value: number, direction: Direction, held: boolean) => number;
}

/** Held seconds land on the fives, whichever second they start from. */
const moveSeconds: Dial['move'] = (value, direction, held) => {
    if (!held) return value + direction;
    const round = direction > 0 ? Math.floor : Math.ceil;
    return (round(value / HELD_SECONDS) + direction) * HELD_SECONDS;
};

export type DialName = 'count' | 'minutes' | 'secondsOfMinute' | 'seconds';

/** The part of a field's value that a stepper shows and moves. */
export const DIALS: Record<DialName, Dial> = {
    count: { show: String, move: (value, direction) => value + direction },
    minutes: {
        unit: 'minutes',
        show: (value) => String(Math.floor(value / 60)),
        // With no minute to take away, the seconds are left alone.
        move: (value, direction) => (direction < 0 && value < 60 ? value : value + direction * 60),
    },
    secondsOfMinute: { unit: 'seconds', show: (value) => twoDigits(value % 60), move: moveSeconds },
    seconds: { unit: 'seconds', show: String, move: moveSeconds },
};

export interface DialSetting {
    name: SteppedField;
    dial: DialName;
    value: number;
}

export const turnDial = (
    { name, dial, value }: DialSetting,
    direction: Direction,
    held = false,
): number => keepWithinLimits(name, DIALS[dial].move(value, direction, held));
