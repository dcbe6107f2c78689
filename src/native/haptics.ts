import * as Haptics from 'expo-haptics';

import type { HapticPattern } from '@/services/Services';

const PLAYERS: Record<HapticPattern, () => Promise<void>> = {
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  selection: () => Haptics.selectionAsync(),
  undo: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Rigid),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export function playHaptic(pattern: HapticPattern): void {
  void PLAYERS[pattern]();
}
