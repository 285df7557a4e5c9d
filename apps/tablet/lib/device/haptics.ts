import * as Haptics from "expo-haptics";

// Most tablets have no motor, and feedback that cannot be given is no failure.
const ignore = (): void => {};

export const haptics = {
  tap: (): void => void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(ignore),
  success: (): void =>
    void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignore),
};
