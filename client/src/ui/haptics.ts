import { AndroidHaptics, impactAsync, ImpactFeedbackStyle, performAndroidHapticsAsync } from 'expo-haptics';
import { Platform } from 'react-native';

export function lightTap(): void {
  if (Platform.OS === 'ios') void impactAsync(ImpactFeedbackStyle.Light);
  // This call, unlike the one above, needs no vibration permission on Android.
  if (Platform.OS === 'android') void performAndroidHapticsAsync(AndroidHaptics.Context_Click);
}
