import { setStringAsync } from 'expo-clipboard';
import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

import { useSettings } from '@/stores/settings';
import { showToast } from '@/stores/toast';

const VIBRATIONS = {
  // Android imitates an impact with a buzz of 50 ms, too long for a key.
  press: (): Promise<void> =>
    Platform.OS === 'android'
      ? performAndroidHapticsAsync(AndroidHaptics.Virtual_Key)
      : impactAsync(ImpactFeedbackStyle.Light),
  right: (): Promise<void> => notificationAsync(NotificationFeedbackType.Success),
  wrong: (): Promise<void> => notificationAsync(NotificationFeedbackType.Error),
};

export function vibrate(kind: keyof typeof VIBRATIONS): void {
  // A device without a motor rejects, which is no fault.
  if (useSettings.getState().haptics) VIBRATIONS[kind]().catch(() => undefined);
}

export async function copyText(text: string): Promise<void> {
  const copied = await setStringAsync(text).catch(() => false);
  showToast(copied ? { message: 'Copied' } : { message: "Couldn't copy; try again", tone: 'error' });
}
