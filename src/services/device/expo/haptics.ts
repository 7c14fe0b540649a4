import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import type { Haptics } from '../types';

export const haptics: Haptics = {
  notifySuccess: () => void notificationAsync(NotificationFeedbackType.Success),
  notifyError: () => void notificationAsync(NotificationFeedbackType.Error),
};
