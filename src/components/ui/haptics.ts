import * as Haptics from 'expo-haptics';

const hapticPlayers = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export function playHaptic(kind: keyof typeof hapticPlayers): void {
  // A device without a vibrator rejects, which must not affect the action.
  hapticPlayers[kind]().catch(() => {});
}
