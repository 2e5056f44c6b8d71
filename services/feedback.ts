import * as Haptics from 'expo-haptics';

/** A short buzz, for a gesture that shows nothing under the finger. Not every device has a motor. */
export function buzz(): void {
  Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium).catch(() => undefined);
}

/** A longer one, which says without a look at the screen that something is done. */
export function buzzDone(): void {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(() => undefined);
}
