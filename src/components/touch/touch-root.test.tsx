// Runs under both phone presets. A touch that the root takes reaches no control below it.
import { open, press, wait } from '@test/screens/app';

import { expect, test } from '@jest/globals';
import { fireEvent, screen } from 'expo-router/testing-library';
import { TextInput } from 'react-native';

/** Touches the native view with the tag `target`, and tells whether the root took the touch. */
const isTaken = (target, pageX, fingers = 1) => {
    const root = screen.UNSAFE_root.find(
        ({ type, props }) =>
            typeof type === 'string' && props.onTouchEnd && props.onStartShouldSetResponderCapture,
    );
    const touches = Array(fingers).fill({});
    const event = { nativeEvent: { target, pageX, pageY: 100, touches, changedTouches: touches } };
    const taken = root.props.onStartShouldSetResponderCapture(event);
    root.props.onTouchEnd(event);
    return taken;
};

test('the root takes a second touch on another control, and no other touch', async () => {
    await open();
    expect(isTaken(1, 100)).toBe(false);
    expect([isTaken(2, 140), isTaken(2, 100, 2)]).toEqual([true, true]);
    expect([isTaken(1, 100), isTaken(3, 200)]).toEqual([false, false]);
    await wait(400);
    expect(isTaken(4, 200)).toBe(false);
});

test("a touch on a button's icon has the button as its target", async () => {
    await open();
    expect(screen.getByTestId('preset-add')).toHaveProp('pointerEvents', 'box-only');
});

test('a field is focused by a press that the root can refuse, and then takes its own touches', async () => {
    await open('/editor');
    await press('editor-name-cover');
    expect(TextInput.prototype.focus).toHaveBeenCalledTimes(1);
    fireEvent(screen.getByTestId('editor-name'), 'focus');
    expect(screen.queryByTestId('editor-name-cover')).toBe(null);
});
