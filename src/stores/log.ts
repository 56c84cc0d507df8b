import { useMemo } from 'react';
import { create } from 'zustand';

import { fullerAccount, sessionSchema, type Session, type SessionEdit } from '@/domain/session';
import { findRecord, readableRecords, reviseRecord, type Revision } from '@/storage/records';
import { readSession, sessionsSlot } from '@/storage/slots';
import type { Health } from '@/storage/vault';

import { forgetLoggedRun, forgetRun, savedEditOf, saveEditWithRun } from './saved-runs';
import { follow, useSaveFailed, vault } from './saving';

interface Log {
    /** Null until a screen asks for the log, so that launching never pays for a long history. */
    sessions: Session[] | null;
    /** As it was read. One bad record makes it damaged. */
    health: Health;
    /** The session that was logged most recently since the launch. */
    lastLoggedId?: string;
}

export const useLog = create<Log>(() => ({ sessions: null, health: 'sound' }));

const showLog = (list: unknown[]): void => {
    const sessions = readableRecords(list, readSession);
    const health = sessions.length < list.length ? 'damaged' : vault.healthOf(sessionsSlot);
    useLog.setState({ sessions, health });
};

export const loadSessions = (): Session[] => {
    if (!useLog.getState().sessions) follow(sessionsSlot, showLog);
    return useLog.getState().sessions!;
};

export const useSessions = (): Session[] => useLog((log) => log.sessions) ?? loadSessions();

export const useLogHealth = (): Health => {
    useSessions();
    return useLog((log) => log.health);
};

/** Until the log is asked for or edited, this checks only the one entry, so the Summary is quick. */
export const useSession = (id: string | undefined): Session | undefined => {
    const sessions = useLog((log) => log.sessions);
    return useMemo(() => {
        if (sessions || !id) return sessions?.find((session) => session.id === id);
        return findRecord(vault.read(sessionsSlot), sessionSchema, id);
    }, [sessions, id]);
};

const queueRevision = (id: string, revision: Revision<Session>, onStored?: () => void): void => {
    const revised = <Entry>(list: Entry[]): (Entry | Session)[] =>
        reviseRecord(list, readSession, id, revision);
    vault.queue(sessionsSlot, revised, onStored);
    useLog.setState(({ sessions }) => ({ sessions: sessions && revised(sessions) }));
};

/** A write sets a damaged log aside, and the Log would then have no damage to tell of. */
const noteDamage = (): void => {
    vault.read(sessionsSlot);
    if (vault.healthOf(sessionsSlot) === 'damaged') loadSessions();
};

/** The session's saved run is its only stored copy, and stays until the log has been written. */
export const logSession = (session: Session): void => {
    noteDamage();
    const edit = savedEditOf(session.id);
    queueRevision(
        session.id,
        (logged) => (logged ? fullerAccount(logged, session) : { ...session, ...edit }),
        () => forgetLoggedRun(session),
    );
    useLog.setState({ lastLoggedId: session.id });
    vault.flush();
};

export const editSession = (id: string, edit: SessionEdit): void => {
    loadSessions();
    queueRevision(id, (logged) => logged && { ...logged, ...edit });
    vault.flush();
    if (useSaveFailed.getState()) saveEditWithRun(id, edit);
};

export const deleteSession = (id: string): void => {
    loadSessions();
    queueRevision(id, () => undefined);
    // A saved run that stayed would be logged again at the next launch.
    forgetRun(id);
};
