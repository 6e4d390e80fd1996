import * as Haptics from 'expo-haptics';
import { t } from 'i18next';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { ApiError } from '@/services/api/ApiError';

/** Returns the translated message for `error`. A code that this app version lacks gets the server's message. */
export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError
    ? t(`errors.${error.code}`, { defaultValue: error.message })
    : t('errors.internal_error');
}

export function playSuccessHaptic(): void {
  void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
}

export function playSelectionHaptic(): void {
  void Haptics.selectionAsync();
}

export function showSuccessToast(message: string): void {
  playSuccessHaptic();
  showToast({ type: 'success', title: message });
}

export function showErrorToast(error: unknown): void {
  void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error);
  showToast({ type: 'error', title: getErrorMessage(error) });
}

interface ToastOptions {
  type: 'success' | 'error' | 'info';
  title: string;
  body?: string;
  onPress?: () => void;
}

export function showToast({ type, title, body, onPress }: ToastOptions): void {
  AccessibilityInfo.announceForAccessibility(title);
  Toast.show({
    type,
    text1: title,
    text2: body,
    onPress: () => {
      Toast.hide();
      onPress?.();
    },
  });
}
