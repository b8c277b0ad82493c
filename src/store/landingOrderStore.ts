import { create } from 'zustand';

/** The landing orders acknowledged on this device, whether or not the server knows of it yet. */
export const useLandingOrderStore = create<{ acknowledgedIds: string[] }>(() => ({
  acknowledgedIds: [],
}));

export function setAcknowledgedOrderIds(acknowledgedIds: string[]): void {
  useLandingOrderStore.setState({ acknowledgedIds });
}
