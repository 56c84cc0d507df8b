const shown = async (gym, testId) => Number(await gym.byId(testId).textContent());

/** A deliberate tap: one that the touch guard does not take for a bounce of the last. */
export const choose = async (gym, target) => {
    await gym.wait(400);
    await gym.tap(target);
};

/** Quick taps on one spot, whatever comes to be there. */
export const tapTimes = async (gym, target, times) => {
    if (times === 0) return;
    const { x, y } = await gym.centre(target);
    await gym.wait(400);
    for (let left = times; left > 0; left--) await gym.page.touchscreen.tap(x, y);
    await gym.settle();
};

const stepBy = (gym, testId, steps) =>
    tapTimes(gym, `${testId}-${steps > 0 ? 'plus' : 'minus'}`, Math.abs(steps));

/** What a duration's steppers show, in seconds. Warning and Get ready have no minutes. */
export const shownSeconds = async (gym, field) => {
    const minutes = await gym.byId(`editor-${field}-minutes`).allTextContents();
    return Number(minutes[0] ?? 0) * 60 + (await shown(gym, `editor-${field}-seconds`));
};

const setDuration = async (gym, field, target) => {
    const chip = gym.byId(`editor-${field}-${target}`);
    if (await chip.count()) return choose(gym, chip);
    const missing = async () => target - (await shownSeconds(gym, field));
    if (await gym.byId(`editor-${field}-minutes`).count()) {
        await stepBy(gym, `editor-${field}-minutes`, Math.round((await missing()) / 60));
    }
    await stepBy(gym, `editor-${field}-seconds`, await missing());
};

/** Fills the open Editor as a user would: the name by typing, and numbers by chips and steppers. */
export const fillEditor = async (gym, { name, category, rounds, sets, ...durations }) => {
    await gym.byId('editor').waitFor();
    if (name !== undefined) await gym.byId('editor-name').fill(name);
    if (category) await choose(gym, gym.byId('editor').getByRole('radio', { name: category }));
    for (const [id, count] of Object.entries({ 'editor-rounds': rounds, 'editor-sets': sets })) {
        if (count !== undefined) await stepBy(gym, id, count - (await shown(gym, id)));
    }
    for (const [field, target] of Object.entries(durations)) await setDuration(gym, field, target);
    await gym.wait(400);
};

export const createPreset = async (gym, fields) => {
    await gym.tap('preset-add');
    await fillEditor(gym, fields);
    await gym.tap('editor-save');
    await gym.byId('editor').waitFor({ state: 'detached' });
    await gym.wait(500);
};
