import type { Membership, Permission } from '@tendero/api';
import { createContext } from 'react';

import { useRequiredContext } from '../hooks/useRequiredContext';

export const MembershipContext = createContext<Membership | null>(null);

export const useMembership = (): Membership => useRequiredContext(MembershipContext, 'MembershipContext');

/** An owner passes every check, including one with no `permissions`. */
export const hasAnyPermission = (member: Membership, ...permissions: Permission[]): boolean =>
  member.role === 'owner' || permissions.some((permission) => member.permissions.includes(permission));

export const useHasPermission = (...permissions: Permission[]): boolean =>
  hasAnyPermission(useMembership(), ...permissions);

export const useIsOwner = (): boolean => useMembership().role === 'owner';
