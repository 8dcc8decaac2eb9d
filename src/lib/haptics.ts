import * as Haptics from 'expo-haptics';

export function playHaptic(): void {
  void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
}
