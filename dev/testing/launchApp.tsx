import { act, cleanupAsync, render } from '@testing-library/react-native';
import type { StoreApi } from 'zustand';

import { App } from '../../src/App';
import { useAirspaceStore } from '../../src/store/airspaceStore';
import { useCameraStore } from '../../src/store/cameraStore';
import { useFlightStore } from '../../src/store/flightStore';
import { useLocationStore } from '../../src/store/locationStore';
import { useMapSettingsStore } from '../../src/store/mapSettingsStore';
import { useMapSheetStore } from '../../src/store/mapSheetStore';
import { createFakeAdapters } from '../fakes/createFakeAdapters';

/** Saturday 9 January 2027, 14:32 in the tests' time zone. */
export const TEST_NOW = new Date('2027-01-09T13:32:00Z');

const SETTLE_DURATION_MS = 100;

function resetStore<State>(store: StoreApi<State>): void {
  store.setState(store.getInitialState(), true);
}

/** Requires Jest's fake timers. */
export async function advanceClock(durationMs = SETTLE_DURATION_MS): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** A cold start of the whole app on fake adapters, up to the end of its first sync. */
export async function launchApp(
  options: Parameters<typeof createFakeAdapters>[0],
): Promise<ReturnType<typeof createFakeAdapters>> {
  await cleanupAsync();
  resetStore(useAirspaceStore);
  resetStore(useCameraStore);
  resetStore(useFlightStore);
  resetStore(useLocationStore);
  resetStore(useMapSettingsStore);
  resetStore(useMapSheetStore);

  const fakes = createFakeAdapters(options);
  render(<App adapters={fakes.adapters} apiBaseUrl="https://api.example.org" />);
  // The first pass loads the saved data and mounts the screens; the second runs their requests.
  await advanceClock();
  await advanceClock();
  return fakes;
}
