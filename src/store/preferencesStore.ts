import { create } from 'zustand';

import type { Language } from '../types/api';

interface Preferences {
  /** Null follows the device's language. */
  language: Language | null;
  /** Lets an approver who also flies use the pilot's tabs. It grants no permission. */
  prefersPilotMode: boolean;
}

export const usePreferencesStore = create<Preferences>(() => ({
  language: null,
  prefersPilotMode: false,
}));

export function setLanguagePreference(language: Language | null): void {
  usePreferencesStore.setState({ language });
}

export function setPrefersPilotMode(prefersPilotMode: boolean): void {
  usePreferencesStore.setState({ prefersPilotMode });
}
