import * as Haptics from "expo-haptics";
import { logFailure } from "./log";

export function buzz(right: boolean): void {
  const { Success, Error: Wrong } = Haptics.NotificationFeedbackType;
  Haptics.notificationAsync(right ? Success : Wrong).catch(logFailure);
}
