import type { ViewProps } from 'react-native';

export type LabelledAction = { label: string; onSelect: () => void };
export type AccessibilityActionProps = Pick<
  ViewProps,
  'accessibilityActions' | 'onAccessibilityAction'
>;

/** Returns the props that list `actions` in VoiceOver's rotor and in TalkBack's menu. */
export function getAccessibilityActionProps(actions: LabelledAction[]): AccessibilityActionProps {
  return {
    accessibilityActions: actions.map(({ label }) => ({ name: label, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      actions.find(({ label }) => label === nativeEvent.actionName)?.onSelect(),
  };
}
