// On a phone the gesture library hears every touch, even one that the guard has called stray.
import { beforeEach, expect, jest, test } from '@jest/globals';
import { renderHook } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { ignoreTouchesBriefly, noteDown, noteLift } from '@/services/touch-guard';

import { slidFurtherThan, useRawTouch } from './use-raw-touch';

jest.useFakeTimers();
beforeEach(() => jest.advanceTimersByTime(1000));

const finger = (id, x) => ({ id, x, y: 0, absoluteX: x, absoluteY: 0 });
const ON_THIS = { x: 0, y: 0, control: 'this' };

const follow = () => {
    const heard = [];
    const handlers = { hasStrayed: slidFurtherThan(24) };
    for (const name of ['onDown', 'onLift', 'onHold', 'onOver']) {
        handlers[name] = () => heard.push(name);
    }
    const handlersFor = () => handlers;
    const { result, unmount } = renderHook(() => useRawTouch(handlersFor));
    const send = (what, ...changedTouches) =>
        result.current.handlers[`onTouches${what}`]({ changedTouches });
    const land = (...fingers) => {
        noteDown(ON_THIS);
        send('Down', ...fingers);
    };
    return { heard, send, land, unmount };
};

test(`${Platform.OS}: two fingers that land together and lift apart are one touch`, () => {
    const { heard, send, land } = follow();
    land(finger(0, 0), finger(1, 60));
    send('Move', finger(0, 22), finger(1, 82));
    send('Up', finger(0, 22));
    expect(heard).toEqual(['onDown']);
    send('Up', finger(1, 82));
    expect(heard).toEqual(['onDown', 'onLift', 'onOver']);
});

test(`${Platform.OS}: after a hold, neither another finger nor the lift does anything`, () => {
    const { heard, send, land } = follow();
    land(finger(0, 0));
    jest.advanceTimersByTime(999);
    expect(heard).toEqual(['onDown']);
    jest.advanceTimersByTime(1);
    send('Down', finger(1, 10));
    send('Up', finger(0, 0), finger(1, 10));
    expect(heard).toEqual(['onDown', 'onHold', 'onOver']);
});

test.each([
    ['strays', ({ send }) => send('Move', finger(0, 25))],
    ['is taken by a scrolling list', ({ send }) => send('Cancelled', finger(0, 0))],
    ['loses its view', ({ unmount }) => unmount()],
])(`${Platform.OS}: a touch that %s neither holds nor lifts`, (_, interrupt) => {
    const touch = follow();
    touch.land(finger(0, 0));
    interrupt(touch);
    jest.advanceTimersByTime(1000);
    touch.send('Up', finger(0, 0));
    expect(touch.heard).toEqual(['onDown', 'onOver']);
});

test(`${Platform.OS}: a stray touch does nothing, whichever hears of it first`, () => {
    const { heard, send, land } = follow();
    ignoreTouchesBriefly();
    land(finger(0, 0));
    jest.advanceTimersByTime(500);
    send('Up', finger(0, 0));
    expect(heard).toEqual([]);

    const onAnother = { ...ON_THIS, control: 'another' };
    noteDown(onAnother);
    noteLift(onAnother);
    send('Down', finger(0, 0));
    noteDown(ON_THIS);
    send('Up', finger(0, 0));
    expect(heard).toEqual(['onDown', 'onOver']);
});
