const shown = async (gym, testId) => Number(await gym.byId(testId).textContent());

const stepBy = async (gym, testId, steps) => {
    const button = gym.byId(`${testId}-${steps > 0 ? 'plus' : 'minus'}`);
    for (let left = Math.abs(steps); left > 0; left--) await button.tap();
};

/** Fills the open Editor as a user would: the name by typing, and numbers by tapping steppers. */
export const fillEditor = async (gym, { name, category, rounds, ...durations }) => {
    if (name !== undefined) await gym.byId('editor-name').fill(name);
    if (category) await gym.tap(gym.page.getByRole('radio', { name: category }));
    if (rounds !== undefined) {
        await stepBy(gym, 'editor-rounds', rounds - (await shown(gym, 'editor-rounds')));
    }
    for (const [field, target] of Object.entries(durations)) {
        const [minutes, seconds] = [`editor-${field}-minutes`, `editor-${field}-seconds`];
        const change = target - (await shown(gym, minutes)) * 60 - (await shown(gym, seconds));
        const wholeMinutes = Math.max(Math.round(change / 60), -(await shown(gym, minutes)));
        await stepBy(gym, minutes, wholeMinutes);
        await stepBy(gym, seconds, change - wholeMinutes * 60);
    }
};

export const createPreset = async (gym, fields) => {
    await gym.tap('preset-add');
    await fillEditor(gym, fields);
    await gym.tap('editor-save');
    await gym.byId('editor').waitFor({ state: 'detached' });
    await gym.wait(500);
};
