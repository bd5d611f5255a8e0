import type { Schemas } from '@tendero/api';

import type { DeviceAdapters } from '../device/adapters';

/** The membership is stored with the token, so the app can start offline. */
export type Session = Schemas['Session'];

type SecureStorage = DeviceAdapters['secureStorage'];

const SESSION_KEY = 'session';

export const readStoredSession = async (secureStorage: SecureStorage): Promise<Session | null> => {
  try {
    const session: Session | null = JSON.parse((await secureStorage.getItem(SESSION_KEY)) ?? 'null');
    return session?.token ? session : null;
  } catch {
    // Android cannot decrypt a value after its keystore is reset; the user signs in again.
    return null;
  }
};

export const writeStoredSession = (secureStorage: SecureStorage, session: Session | null): Promise<void> =>
  session ? secureStorage.setItem(SESSION_KEY, JSON.stringify(session)) : secureStorage.removeItem(SESSION_KEY);
