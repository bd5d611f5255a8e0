import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `callback` each time the app returns to the foreground. */
export const useForegroundEffect = (callback: () => unknown): void => {
  const handleForeground = useEffectEvent(callback);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && handleForeground());
    return () => subscription.remove();
  }, []);
};
