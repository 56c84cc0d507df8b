import { expect } from './test';

/** The items on screen, from the top. A list reuses its rows, so the page has another order. */
export const inView = (gym, testId) =>
    gym.byId(testId).evaluateAll((elements) =>
        elements
            .map((element) => {
                const { top, bottom } = element.getBoundingClientRect();
                const text = element.innerText.replaceAll('\n', ' | ').replaceAll('\u00a0', ' ');
                return { id: element.dataset.testid, text, top, bottom };
            })
            .filter(({ top, bottom }) => bottom > 68 && top < innerHeight - 64)
            .sort((a, b) => a.top - b.top),
    );

/** Waits until the list has stopped moving, by the browser's clock and by the app's. */
export const comesToRest = async (gym, testId) => {
    let now;
    const isStill = async () => {
        const before = now;
        await gym.settle();
        await gym.wait(200);
        await gym.settle();
        now = JSON.stringify(await inView(gym, testId));
        return now === before && now !== '[]';
    };
    await expect.poll(isStill, { intervals: [0] }).toBe(true);
};

export const scrollBy = async (gym, testId, distance) => {
    await gym
        .byId(testId)
        .first()
        .evaluate((item, by) => {
            let list = item;
            while (getComputedStyle(list).overflowY !== 'auto') list = list.parentElement;
            list.scrollTop += by;
        }, distance);
    await comesToRest(gym, testId);
};

/** The holes and overlaps on screen: distances between two rows that are not 8 pt, rounding aside. */
export const wrongGaps = async (gym, testId) => {
    const items = await inView(gym, testId);
    const rows = items.filter(({ top }, index) => top !== items[index - 1]?.top);
    expect(rows.length).toBeGreaterThan(1);
    const gaps = rows.slice(1).map(({ top }, index) => top - rows[index].bottom);
    return gaps.filter((gap) => Math.abs(gap - 8) > 1.5);
};

export const expectInPlace = async (gym, testId, item) => {
    await comesToRest(gym, testId);
    await expect(item).toBeInViewport({ ratio: 0.9 });
    expect(await wrongGaps(gym, testId)).toEqual([]);
};

export const turnAndBack = async (gym, afterEachTurn) => {
    for (const size of [
        [844, 390],
        [390, 844],
    ]) {
        await gym.resize(...size);
        await afterEachTurn?.();
    }
};

/** A browser has no setting for the size of text, so this enlarges what is drawn in `area`. */
export const enlargeText = (area, factor) =>
    area.locator('[dir=auto]').evaluateAll((texts, by) => {
        for (const text of texts) {
            const { fontSize, lineHeight } = getComputedStyle(text);
            text.style.fontSize = `${parseFloat(fontSize) * by}px`;
            text.style.lineHeight = `${parseFloat(lineHeight) * by}px`;
        }
    }, factor);

/** A text, split where it wraps. */
export const linesOf = (text) =>
    text.evaluate(({ firstChild: node }) => {
        const range = document.createRange();
        const lines = new Map();
        for (let index = 0; index < node.length; index++) {
            range.setStart(node, index);
            range.setEnd(node, index + 1);
            const { top } = range.getClientRects()[0];
            lines.set(top, (lines.get(top) ?? '') + node.data[index]);
        }
        return [...lines.values()].map((line) => line.replace(/\s/g, ' ').trim());
    });
