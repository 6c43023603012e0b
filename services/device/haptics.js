import * as Haptics from 'expo-haptics';

// Feedback is optional: a phone that cannot vibrate must not fail the action.
const ignoreError = () => {};

export const haptics = {
  notifyScan: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium).catch(ignoreError),
  notifySuccess: () =>
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignoreError),
  notifyError: () =>
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error).catch(ignoreError),
};
