import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

export interface Haptics {
  tap: () => void;
  success: () => void;
  error: () => void;
}

export const haptics: Haptics = {
  tap: () => void selectionAsync(),
  success: () => void notificationAsync(NotificationFeedbackType.Success),
  error: () => void notificationAsync(NotificationFeedbackType.Error),
};
