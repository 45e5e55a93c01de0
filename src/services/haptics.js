import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

export const haptics = {
  signalSuccess: () => notificationAsync(NotificationFeedbackType.Success),
  signalSelection: () => selectionAsync(),
};
