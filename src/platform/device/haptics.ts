import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import type { HapticFeedback, HapticsGateway } from '../adapters';

const FEEDBACK_TYPES: Record<HapticFeedback, NotificationFeedbackType> = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  error: NotificationFeedbackType.Error,
};

export const haptics: HapticsGateway = {
  playFeedback: (feedback) => void notificationAsync(FEEDBACK_TYPES[feedback]),
};
