import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';

export function feelLongPress(): void {
  void impactAsync(ImpactFeedbackStyle.Light);
}

export function feelSuccess(): void {
  void notificationAsync(NotificationFeedbackType.Success);
}
