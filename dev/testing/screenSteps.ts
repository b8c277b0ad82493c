import { fireEvent, screen } from '@testing-library/react-native';

import { advanceClock } from './launchApp';

/** Longer than a stack transition. */
const TRANSITION_DURATION_MS = 1000;

export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole('button', { name }));
  // The first pass runs the request; the second runs the navigation that follows it.
  await advanceClock();
  await advanceClock(TRANSITION_DURATION_MS);
}

export async function openTab(name: string): Promise<void> {
  fireEvent.press(screen.getByRole('tab', { name }));
  await advanceClock();
  await advanceClock();
}

export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceClock();
}
