import { create } from 'zustand';

import type { LocationFix, PermissionStatus } from '../platform/adapters';

interface LocationState {
  /** Null until the system has answered. */
  permission: PermissionStatus | null;
  fix: LocationFix | null;
  hasFailed: boolean;
}

export const useLocationStore = create<LocationState>(() => ({
  permission: null,
  fix: null,
  hasFailed: false,
}));

export function setLocationPermission(permission: PermissionStatus): void {
  useLocationStore.setState({ permission });
}

export function setLocationFix(fix: LocationFix | null): void {
  useLocationStore.setState({ fix, hasFailed: false });
}

export function reportLocationFailure(): void {
  useLocationStore.setState({ fix: null, hasFailed: true });
}
