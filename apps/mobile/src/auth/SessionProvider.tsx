import { onlineManager, replaceEqualDeep } from '@tanstack/react-query';
import { type Api, type ApiError, createApi, isOutageError, type Membership } from '@tendero/api';
import {
  createContext,
  type Dispatch,
  type PropsWithChildren,
  type SetStateAction,
  useEffect,
  useMemo,
  useState,
} from 'react';

import { type Session, writeStoredSession } from './sessionStorage';
import { useAdapters } from '../device/adapters';
import { useRequiredContext } from '../hooks/useRequiredContext';

interface SessionActions {
  api: Api;
  startSession: (session: Session) => void;
  setMembership: (member: Membership | null) => void;
  /** Never rejects: a revoked token and an outage are handled as for any other request. */
  refreshMembership: () => Promise<void>;
  signOut: () => void;
}

interface SessionContextValue extends SessionActions {
  apiUrl: string;
  session: Session | null;
}

const SessionContext = createContext<SessionContextValue | null>(null);

export const useSession = (): SessionContextValue => useRequiredContext(SessionContext, 'SessionProvider');

export const useApi = (): Api => useSession().api;

const ignoreError = (): undefined => undefined;

const createSessionActions = (
  apiUrl: string,
  token: string | undefined,
  setSession: Dispatch<SetStateAction<Session | null>>,
): SessionActions => {
  // A late response to this token's request must not change the session of whoever signed in since.
  const updateOwnSession = (update: (session: Session) => Session | null) =>
    setSession((session) => (session && session.token === token ? update(session) : session));

  // Only the latest refresh or change counts, so a slow response cannot restore a permission lost since.
  let latestUpdateId = 0;

  const setMembership = (member: Membership | null): void => {
    latestUpdateId += 1;
    updateOwnSession((session) => replaceEqualDeep(session, { ...session, member }));
  };

  const refreshMembership = async (): Promise<void> => {
    latestUpdateId += 1;
    const updateId = latestUpdateId;
    const profile = await api.auth.getProfile().catch(ignoreError);
    if (profile && updateId === latestUpdateId) setMembership(profile.member);
  };

  const handleApiError = (error: ApiError): void => {
    if (token === undefined) return;
    if (error.code === 'authentication_failed') updateOwnSession(() => null);
    if (error.code === 'permission_denied') void refreshMembership();
    if (isOutageError(error)) onlineManager.setOnline(false);
  };

  const api = createApi({ baseUrl: apiUrl, token, onError: handleApiError });

  return {
    api,
    setMembership,
    refreshMembership,
    startSession: (session) => {
      onlineManager.setOnline(true);
      setSession(session);
    },
    signOut: () => {
      // Signing out works offline too; an unrevoked token then expires on the server.
      void api.auth.signOut().catch(ignoreError);
      setSession(null);
    },
  };
};

interface SessionProviderProps {
  apiUrl: string;
  initialSession: Session | null;
}

export const SessionProvider = ({ apiUrl, initialSession, children }: PropsWithChildren<SessionProviderProps>) => {
  const { secureStorage } = useAdapters();
  const [session, setSession] = useState(initialSession);
  const token = session?.token;

  useEffect(() => {
    // If the keystore refuses the write, the session lasts until the app closes.
    writeStoredSession(secureStorage, session).catch(ignoreError);
  }, [secureStorage, session]);

  const actions = useMemo(() => createSessionActions(apiUrl, token, setSession), [apiUrl, token]);
  const value = useMemo(() => ({ ...actions, apiUrl, session }), [actions, apiUrl, session]);
  return <SessionContext value={value}>{children}</SessionContext>;
};
