import { focusManager, noop, onlineManager } from '@tanstack/react-query';
import { useEffect, useRef, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useApi } from '../auth/SessionProvider';
import { useAdapters } from '../device/adapters';

const PROBE_INTERVAL_MS = 3000;

const getIsOffline = (): boolean => !onlineManager.isOnline();

/** True when the phone has no network or the server does not answer. */
export const useIsOffline = (): boolean => useSyncExternalStore(onlineManager.subscribe, getIsOffline);

/** A lost network or a failed request takes the app offline, and only an answer from the server brings it back. */
export const useConnectivityMonitor = (): void => {
  const api = useApi();
  const { network } = useAdapters();
  const isOffline = useIsOffline();
  const [hasNetwork, setHasNetwork] = useState(true);
  const lastProbeTime = useRef(0);

  useEffect(() => network.subscribeToConnection(setHasNetwork), [network]);

  useEffect(() => {
    if (!hasNetwork) onlineManager.setOnline(false);
    if (!hasNetwork || !isOffline) return;

    const probeServer = (): void => {
      lastProbeTime.current = Date.now();
      api.getHealth().then(() => onlineManager.setOnline(true), noop);
    };
    // Without this limit, one failing route on a healthy server would loop: offline, probe, online, refetch.
    if (Date.now() - lastProbeTime.current >= PROBE_INTERVAL_MS) probeServer();
    const timer = setInterval(probeServer, PROBE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [api, hasNetwork, isOffline]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
    return () => subscription.remove();
  }, []);
};
