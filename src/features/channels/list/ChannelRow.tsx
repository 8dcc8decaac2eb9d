import { compact } from 'es-toolkit/array';
import { noop } from 'es-toolkit/function';
import { router } from 'expo-router';
import { GearSixIcon } from 'phosphor-react-native/src/icons/GearSix';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Channel } from '@/api/generated';
import { LongPressMenu, type MenuAction } from '@/components/LongPressMenu';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { getAccessibilityActionProps } from '@/lib/accessibilityActions';
import { radius, sizes, spacing } from '@/theme/metrics';

import { ChannelIcon } from '../ChannelIcon';
import { getChannelSettingsHref } from '../channelRoutes';

type ChannelRowProps = {
  channel: Channel;
  /** For a channel that has unread messages or a call. */
  isEmphasized?: boolean;
  /** Read out after the channel's name. */
  statusLabel?: string;
  trailing?: ReactNode;
  onPress: () => void;
};

/** A row of the channel list. A long press offers a manager the channel's settings. */
export function ChannelRow({
  channel,
  isEmphasized = false,
  statusLabel,
  trailing,
  onPress,
}: ChannelRowProps): ReactNode {
  const { t } = useTranslation();
  const color = isEmphasized ? 'textPrimary' : 'textMuted';
  const label = t(`channels.label.${channel.kind}`, { name: channel.name });
  const editAction: MenuAction = {
    label: t('channels.editTitle'),
    icon: GearSixIcon,
    iosSymbol: 'gearshape',
    onSelect: () => router.push(getChannelSettingsHref(channel)),
  };
  const actions = channel.permissions.includes('manage_channels') ? [editAction] : [];
  return (
    <LongPressMenu actions={actions}>
      <View style={styles.margin}>
        <Touchable
          aria-label={compact([label, statusLabel]).join(', ')}
          feedback="highlight"
          onPress={onPress}
          // Without a handler, the end of a long press would count as a press.
          onLongPress={noop}
          style={styles.row}
          {...getAccessibilityActionProps(actions)}
        >
          <ChannelIcon channel={channel} color={color} />
          <Text
            font={isEmphasized ? 'semibold' : 'regular'}
            color={color}
            numberOfLines={1}
            style={styles.name}
          >
            {channel.name}
          </Text>
          {trailing}
        </Touchable>
      </View>
    </LongPressMenu>
  );
}

const styles = StyleSheet.create({
  margin: { paddingHorizontal: spacing.sm },
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 10,
    borderRadius: radius.md,
    borderCurve: 'continuous',
  },
  name: { flex: 1 },
});
