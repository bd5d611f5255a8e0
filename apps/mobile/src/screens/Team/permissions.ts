import type { Permission } from '@tendero/api';
import type { IconName } from '@tendero/ui';

export const PERMISSION_ICONS: Record<Permission, IconName> = {
  orders: 'receipt-text-outline',
  catalog: 'tag-outline',
  stock: 'package-variant-closed',
  customers: 'account-group-outline',
  promotions: 'bullhorn-outline',
  reports: 'chart-box-outline',
};

/** In display order. */
export const PERMISSIONS = Object.keys(PERMISSION_ICONS) as Permission[];

export const sortPermissions = (permissions: Permission[]): Permission[] =>
  PERMISSIONS.filter((permission) => permissions.includes(permission));
