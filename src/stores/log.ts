import { create } from 'zustand';

import { fullerAccount, sessionSchema, type Session, type SessionEdit } from '@/domain/session';
import { readableRecords, readerFor, reviseRecord, type Revision } from '@/storage/records';
import { sessionsSlot } from '@/storage/slots';

import { forgetRun } from './saved-runs';
import { flushAfter, useSaveFailed, vault } from './saving';

/** About 350 sessions. Rewriting a longer log would hold up the Summary. */
const LONG_LOG_CHARACTERS = 100_000;
const LONG_LOG_WAITS_MS = 1000;

interface Log {
    /** Null until a screen asks for the whole log, so that nothing else pays for a long history. */
    sessions: Session[] | null;
    /** The sessions logged since launch, which can be shown without reading the rest. */
    recent: Session[];
}

export const useLog = create<Log>(() => ({ sessions: null, recent: [] }));

const readSession = readerFor(sessionSchema);

const readLog = (): Session[] => {
    const sessions = readableRecords(vault.read(sessionsSlot, readLog), readSession);
    useLog.setState({ sessions });
    return sessions;
};

export const loadSessions = (): Session[] => useLog.getState().sessions ?? readLog();

export const useSessions = (): Session[] => useLog((log) => log.sessions) ?? loadSessions();

export const useSession = (id: string | null | undefined): Session | undefined => {
    const withId = (session: Session): boolean => session.id === id;
    const known = useLog(({ sessions, recent }) => (sessions ?? recent).find(withId));
    return known ?? (id ? loadSessions().find(withId) : undefined);
};

const queueRevision = (id: string, revision: Revision<Session>, onStored?: () => void): void => {
    const revised = <Entry>(list: Entry[]): (Entry | Session)[] =>
        reviseRecord(list, readSession, id, revision);
    vault.queue(sessionsSlot, revised, onStored);
    useLog.setState(({ sessions, recent }) => ({
        sessions: sessions && revised(sessions),
        recent: revised(recent),
    }));
};

/** The session's saved run is its only stored copy, and stays until the log has been written. */
export const logSession = (session: Session): void => {
    queueRevision(
        session.id,
        (logged) => (logged ? fullerAccount(logged, session) : session),
        () => forgetRun(session.id),
    );
    const canWait = !useSaveFailed.getState() && vault.sizeOf(sessionsSlot) > LONG_LOG_CHARACTERS;
    if (canWait) flushAfter(LONG_LOG_WAITS_MS);
    else vault.flush();
};

export const editSession = (id: string, edit: SessionEdit): void => {
    queueRevision(id, (logged) => logged && { ...logged, ...edit });
    vault.flush();
};

export const deleteSession = (id: string): void => {
    queueRevision(id, () => undefined);
    // A saved run that stayed would be logged again at the next launch.
    forgetRun(id);
};
