import type { ComponentProps, CSSProperties, ReactElement, ReactNode } from 'react';
import { Platform } from 'react-native';
import * as ContextMenu from 'zeego/context-menu';

import { playHaptic } from '@/lib/haptics';
import { radius, sizes, spacing } from '@/theme/metrics';
import { useColors } from '@/theme/ThemeContext';
import { fonts, textStyles } from '@/theme/typography';

import { Icon, type IconComponent } from './Icon';

type IosIcon = NonNullable<ComponentProps<typeof ContextMenu.ItemIcon>['ios']>;

export type MenuAction = {
  label: string;
  icon: IconComponent;
  iosSymbol: IosIcon['name'];
  isDestructive?: boolean;
  onSelect: () => void;
};

type LongPressMenuProps = { actions: MenuAction[]; children: ReactElement };

/** The platform's context menu. */
export function LongPressMenu({ actions, children }: LongPressMenuProps): ReactNode {
  const colors = useColors();
  if (actions.length === 0) return children;
  return (
    // iOS plays a haptic of its own.
    <ContextMenu.Root
      onOpenChange={(isOpen) => isOpen && Platform.OS === 'android' && playHaptic()}
    >
      <ContextMenu.Trigger>{children}</ContextMenu.Trigger>
      <ContextMenu.Content
        collisionPadding={spacing.sm}
        style={{ ...menuStyle, backgroundColor: colors.surfaceRaised, borderColor: colors.divider }}
      >
        {actions.map(({ label, icon, iosSymbol, isDestructive, onSelect }) => {
          const color = isDestructive ? 'dangerText' : 'textPrimary';
          return (
            <ContextMenu.Item
              key={label}
              destructive={isDestructive}
              onSelect={() => onSelect()}
              style={{ ...itemStyle, color: colors[color] }}
            >
              <ContextMenu.ItemTitle>{label}</ContextMenu.ItemTitle>
              <ContextMenu.ItemIcon ios={{ name: iosSymbol }}>
                <Icon icon={icon} color={color} />
              </ContextMenu.ItemIcon>
            </ContextMenu.Item>
          );
        })}
      </ContextMenu.Content>
    </ContextMenu.Root>
  );
}

const menuStyle: CSSProperties = {
  minWidth: 176,
  paddingBlock: spacing.xs,
  borderRadius: radius.lg,
  borderWidth: 1,
  borderStyle: 'solid',
};

const itemStyle: CSSProperties = {
  display: 'flex',
  alignItems: 'center',
  justifyContent: 'space-between',
  gap: spacing.md,
  height: sizes.touchTarget,
  paddingInline: spacing.lg,
  fontFamily: fonts.regular,
  fontSize: textStyles.body.fontSize,
};
