import type { ViewProps } from 'react-native';

export type LabelledAction = { label: string; onSelect: () => void };

/** Returns the props that list `actions` in VoiceOver's rotor and in TalkBack's menu. */
export function getAccessibilityActionProps(
  actions: LabelledAction[],
): Pick<ViewProps, 'accessibilityActions' | 'onAccessibilityAction'> {
  return {
    accessibilityActions: actions.map(({ label }) => ({ name: label, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      actions.find(({ label }) => label === nativeEvent.actionName)?.onSelect(),
  };
}
