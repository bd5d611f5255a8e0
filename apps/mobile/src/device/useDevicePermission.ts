import { useCallback, useEffect, useState } from 'react';

import type { DevicePermission, PermissionStatus } from './adapters';
import { useForegroundEffect } from '../hooks/useForegroundEffect';

/** Tracks `permission`, including a change made in the system settings. `status` is undefined until it is known. */
export const useDevicePermission = (permission: DevicePermission, { shouldRequestOnMount = false } = {}) => {
  const [status, setStatus] = useState<PermissionStatus>();
  const refreshStatus = useCallback(() => permission.getStatus().then(setStatus), [permission]);
  const requestAccess = useCallback(() => permission.requestAccess().then(setStatus), [permission]);

  useEffect(() => {
    void (shouldRequestOnMount ? requestAccess() : refreshStatus());
  }, [refreshStatus, requestAccess, shouldRequestOnMount]);
  useForegroundEffect(refreshStatus);

  return { status, requestAccess };
};
