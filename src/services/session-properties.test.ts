import { expect, test } from '@jest/globals';
import * as fc from 'fast-check';

import { check, shortPresets } from '@test/arbitraries';
import { boot } from '@test/phone/boot';
import { IPhone } from '@test/phone/iphone';

/** One session and its user, who may meet a kill or a failing log at any moment. */
class Session {
    app = boot();
    note = '';
    isNoteSafe = true;

    get entry() {
        return this.app.loadSessions()[0];
    }

    pass(ms) {
        this.app.phone.clockOffset += ms;
        this.app.tick();
    }

    relaunch(answer) {
        const { store, phone } = this.app;
        this.app = boot({
            store,
            phone: Object.assign(new IPhone(), { now: phone.now + phone.clockOffset + 1000 }),
        });
        this.app[answer]();
    }
}

const MOVES = {
    wait: (session, ms) => session.pass(ms),
    gap: (session) => session.pass(1_000_000),
    pause: ({ app }) => app.togglePause(),
    skip: ({ app }) => app.run() && app.skipPhase(app.run()),
    undo: ({ app }) => app.undoSkip(),
    end: ({ app }) => app.endRun(),
    addRound: ({ app }) => app.addRound(),
    write: (session, ms) => {
        if (!session.entry) return;
        session.note = `Note ${ms}`;
        session.app.editSession(session.entry.id, { note: session.note });
        // With no run to keep it, a note that the log refuses waits in memory like any change.
        session.isNoteSafe = !session.app.store.failing || session.app.stored('runState') !== null;
    },
    failLog: ({ app }) => (app.store.failing = ['sessions']),
    mendLog: (session) => {
        session.app.store.failing = false;
        session.app.vault.flush();
        session.isNoteSafe = true;
    },
    resumeAfterKill: (session) => session.isNoteSafe && session.relaunch('acceptInterruptedRun'),
    declineAfterKill: (session) => session.isNoteSafe && session.relaunch('declineInterruptedRun'),
};

const OFTEN = ['wait', 'addRound', 'write', 'gap'];
const moves = fc.array(
    fc.tuple(
        fc.oneof(
            { weight: 3, arbitrary: fc.constantFrom(...OFTEN) },
            { weight: 2, arbitrary: fc.constantFrom(...Object.keys(MOVES)) },
        ),
        fc.nat(15_000),
    ),
    { minLength: 20, maxLength: 40, size: 'max' },
);

test('through sets, added rounds, skips, undos, gaps and kills, one entry only ever grows', () => {
    const seen = new Set();
    check(
        fc.property(shortPresets, moves, (preset, script) => {
            const session = new Session();
            session.app.startRun(preset);
            let last;
            for (const [move, ms] of [...script, ['end'], ['mendLog']]) {
                const wasAdding = Boolean(session.app.run()?.beforeAddedRound);
                MOVES[move](session, ms);
                if (wasAdding) seen.add(move);

                expect(session.app.loadSessions().length).toBeLessThanOrEqual(1);
                const { entry } = session;
                // After a kill with the log failing, the entry comes back when its run ends.
                if (!entry && session.app.run()) continue;
                if (entry) expect(entry.note).toBe(session.note);
                if (last && !session.app.run()) {
                    for (const total of ['workSecDone', 'roundsCompleted', 'plannedRounds'])
                        expect(entry[total]).toBeGreaterThanOrEqual(last[total]);
                }
                if (!session.app.run()) last = entry;
            }
            expect(session.app.stored('sessions')).toEqual(last ? [last] : null);
            expect(session.app.stored('runState')).toBe(null);
        }),
        120,
    );
    expect([...seen].sort()).toEqual(Object.keys(MOVES).sort());
});
