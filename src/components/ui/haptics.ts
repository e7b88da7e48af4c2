import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

export function playLightHaptic(): void {
  // On Android `impactAsync` runs the vibration motor even if the reader turned touch feedback off.
  const feedback =
    Platform.OS === 'android'
      ? Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Virtual_Key)
      : Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
  // The promise rejects on a device without haptics, where there is nothing to report.
  feedback.catch(() => undefined);
}
