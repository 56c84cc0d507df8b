const shown = async (gym, testId) => Number(await gym.byId(testId).textContent());

/** Waits out the touch guard first, since the last touch may have been on a neighbour. */
const tapTimes = async (gym, target, times = 1) => {
    if (times > 0) await gym.wait(400);
    for (let left = times; left > 0; left--) await gym.tap(target);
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
    if (await chip.count()) return tapTimes(gym, chip);
    const missing = async () => target - (await shownSeconds(gym, field));
    if (await gym.byId(`editor-${field}-minutes`).count()) {
        await stepBy(gym, `editor-${field}-minutes`, Math.round((await missing()) / 60));
    }
    await stepBy(gym, `editor-${field}-seconds`, await missing());
};

/** Fills the open Editor as a user would: the name by typing, and numbers by chips and steppers. */
export const fillEditor = async (gym, { name, category, rounds, ...durations }) => {
    await gym.byId('editor').waitFor();
    if (name !== undefined) await gym.byId('editor-name').fill(name);
    if (category) await tapTimes(gym, gym.byId('editor').getByRole('radio', { name: category }));
    if (rounds !== undefined) {
        await stepBy(gym, 'editor-rounds', rounds - (await shown(gym, 'editor-rounds')));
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
