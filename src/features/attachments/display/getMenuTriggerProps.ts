import { t } from 'i18next';
import type { PressableProps } from 'react-native';

import {
  type AccessibilityActionProps,
  getAccessibilityActionProps,
} from '@/lib/accessibilityActions';

/** Returns the props that open an attachment's menu on a long press, and from a screen reader. */
export function getMenuTriggerProps(openMenu: () => void): Omit<PressableProps, 'style'> {
  return { onLongPress: openMenu, ...getMenuActionProps(openMenu) };
}

export function getMenuActionProps(openMenu: () => void): AccessibilityActionProps {
  return getAccessibilityActionProps([{ label: t('attachments.moreActions'), onSelect: openMenu }]);
}
