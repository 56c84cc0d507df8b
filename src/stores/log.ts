import { create } from 'zustand';

import { fullerAccount, sessionSchema, type Session, type SessionEdit } from '@/domain/session';
import { readableRecords, reviseRecord, type Revision } from '@/storage/records';
import { sessionsSlot } from '@/storage/slots';

import { vault } from './saving';

/** Null until a screen asks for the log, so that launching never pays for a long history. */
export const useLog = create<{ sessions: Session[] | null }>(() => ({ sessions: null }));

export const loadSessions = (): Session[] => {
    const sessions =
        useLog.getState().sessions ?? readableRecords(vault.read(sessionsSlot), sessionSchema);
    useLog.setState({ sessions });
    return sessions;
};

export const useSessions = (): Session[] => useLog((log) => log.sessions) ?? loadSessions();

export const useSession = (id: string | null | undefined): Session | undefined =>
    useSessions().find((session) => session.id === id);

const revise = (id: string, revision: Revision<Session>): void => {
    useLog.setState(({ sessions }) => ({
        sessions: sessions && reviseRecord(sessions, sessionSchema, id, revision),
    }));
    vault.change(sessionsSlot, (stored) => reviseRecord(stored, sessionSchema, id, revision));
};

export const logSession = (session: Session): void =>
    revise(session.id, (logged) => (logged ? fullerAccount(logged, session) : session));

export const editSession = (id: string, edit: SessionEdit): void =>
    revise(id, (logged) => logged && { ...logged, ...edit });

export const deleteSession = (id: string): void => revise(id, () => undefined);
