/** Registers each store at its creation, as zustand's testing guide recommends. */
import type * as Zustand from 'zustand';

const zustand = jest.requireActual<typeof Zustand>('zustand');

const resetCallbacks = new Set<() => void>();

function createRegisteredStore<State>(initializer: Zustand.StateCreator<State>) {
  const store = zustand.create(initializer);
  resetCallbacks.add(() => store.setState(store.getInitialState(), true));
  return store;
}

export const { createStore, useStore } = zustand;

/** Without `initializer`, this is the curried form `create<State>()(initializer)`. */
export function create<State>(initializer?: Zustand.StateCreator<State>) {
  return initializer ? createRegisteredStore(initializer) : createRegisteredStore;
}

export function resetStores(): void {
  resetCallbacks.forEach((resetStore) => resetStore());
}
