import { ConfirmationProvider, UiProvider, useThemeFonts } from '@tendero/ui';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { SessionProvider } from './auth/SessionProvider';
import { readStoredSession, type Session } from './auth/sessionStorage';
import { AdaptersContext, type DeviceAdapters } from './device/adapters';
import { initializeI18n } from './i18n/language';
import { RootNavigator } from './navigation/RootNavigator';
import { QueryCacheProvider } from './offline/QueryCacheProvider';
import { CrashScreen } from './screens/Crash/CrashScreen';

interface AppProps {
  adapters: DeviceAdapters;
  apiUrl: string;
  /** Called when the first screen can be shown. */
  onReady?: () => unknown;
}

export const App = ({ adapters, apiUrl, onReady }: AppProps) => {
  const areFontsReady = useThemeFonts();
  const [initialSession, setInitialSession] = useState<Session | null>();
  const isReady = areFontsReady && initialSession !== undefined;

  useEffect(() => {
    void Promise.all([readStoredSession(adapters.secureStorage), initializeI18n()]).then(([session]) =>
      setInitialSession(session),
    );
  }, [adapters]);

  useEffect(() => {
    if (isReady) onReady?.();
  }, [isReady, onReady]);

  if (!isReady) return null;
  return (
    <AdaptersContext value={adapters}>
      <UiProvider>
        <StatusBar style="auto" />
        <SessionProvider apiUrl={apiUrl} initialSession={initialSession}>
          <QueryCacheProvider>
            <ErrorBoundary FallbackComponent={CrashScreen}>
              {/* It remounts with the cache, so a dialog does not outlive its membership. */}
              <ConfirmationProvider>
                <RootNavigator />
              </ConfirmationProvider>
            </ErrorBoundary>
          </QueryCacheProvider>
        </SessionProvider>
      </UiProvider>
    </AdaptersContext>
  );
};
