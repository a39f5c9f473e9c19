import * as Haptics from 'expo-haptics';

// A phone without a motor rejects these, and there is nothing to do about it.
const ignoreFailure = feedback => feedback.catch(() => {});

const { Success, Error: Failure } = Haptics.NotificationFeedbackType;

export const haptics = {
  pick: () => ignoreFailure(Haptics.selectionAsync()),
  success: () => ignoreFailure(Haptics.notificationAsync(Success)),
  failure: () => ignoreFailure(Haptics.notificationAsync(Failure)),
};
