import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

/** Shows a toast of `type` 'success', 'error' or 'info', and announces it to screen readers. */
export function showToast({ type, title, message, ...options }) {
  Toast.show({ type, text1: title, text2: message, ...options });
  AccessibilityInfo.announceForAccessibility([title, message].filter(Boolean).join('. '));
}

export function showSuccessToast(title, message) {
  impactAsync(ImpactFeedbackStyle.Light);
  showToast({ type: 'success', title, message });
}

export function showErrorToast(title, message) {
  showToast({ type: 'error', title, message });
}
