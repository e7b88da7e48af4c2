import * as Haptics from 'expo-haptics';

export function playLightHaptic(): void {
  // The promise rejects on a device without a vibration motor, where there is nothing to report.
  Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(() => undefined);
}
