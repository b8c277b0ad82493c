import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import { haptics } from './haptics';

jest.mock('expo-haptics');

test.each([
  ['success', NotificationFeedbackType.Success],
  ['warning', NotificationFeedbackType.Warning],
  ['error', NotificationFeedbackType.Error],
] as const)('plays the %s notification feedback', (feedback, expectedType) => {
  haptics.playFeedback(feedback);

  expect(notificationAsync).toHaveBeenLastCalledWith(expectedType);
});
