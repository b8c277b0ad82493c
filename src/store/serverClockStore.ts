import { create } from 'zustand';

/** The server's time minus the device's. Persisted, so that it also applies to an offline start. */
export const useServerClockStore = create<{ offsetMs: number }>(() => ({ offsetMs: 0 }));
