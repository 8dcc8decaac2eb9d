import { t } from 'i18next';
import type { PressableProps } from 'react-native';

import { getAccessibilityActionProps } from '@/lib/accessibilityActions';

/** Returns the props that open an attachment's menu on a long press, and from a screen reader. */
export function getMenuTriggerProps(openMenu: () => void): Omit<PressableProps, 'style'> {
  return {
    onLongPress: openMenu,
    ...getAccessibilityActionProps([{ label: t('attachments.moreActions'), onSelect: openMenu }]),
  };
}
