import * as Haptics from 'expo-haptics';

/** Callers do not await feedback, and a phone without a vibrator must not fail their action. */
function ignoreError() {}

export const haptics = {
  notifySuccess() {
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignoreError);
  },
  notifyError() {
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error).catch(ignoreError);
  },
  notifySelection() {
    Haptics.selectionAsync().catch(ignoreError);
  },
};
