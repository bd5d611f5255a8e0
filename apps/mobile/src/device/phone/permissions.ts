import type { PermissionResponse } from 'expo';

import type { DevicePermission } from '../adapters';

type PermissionCall = () => Promise<PermissionResponse>;

export const createDevicePermission = (
  getPermission: PermissionCall,
  requestPermission: PermissionCall,
): DevicePermission => ({
  getStatus: async () => (await getPermission()).status,
  requestAccess: async () => (await requestPermission()).status,
});
