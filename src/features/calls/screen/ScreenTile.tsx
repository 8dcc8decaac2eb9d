import { ArrowsOutSimpleIcon } from 'phosphor-react-native/src/icons/ArrowsOutSimple';
import { MonitorArrowUpIcon } from 'phosphor-react-native/src/icons/MonitorArrowUp';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, IconTile } from '@/components/Icon';
import { Spinner } from '@/components/Spinner';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles, useStyles } from '@/theme/themedStyles';

import { CallVideo } from './CallVideo';
import type { TileProps } from './PersonTile';
import { TileLabel } from './TileLabel';

export function ScreenTile({
  session,
  participant,
  frame,
  isOwn,
  isOnScreen,
  onExpand,
}: TileProps & { onExpand: () => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(themedStyles);

  // A preview of the device's own screen would contain itself.
  if (isOwn) {
    return (
      <View style={[styles.tile, frame]}>
        <IconTile icon={MonitorArrowUpIcon} tone="success" size={64} />
        <Text font="semibold" isCentered>
          {t('calls.sharingOwnScreen')}
        </Text>
      </View>
    );
  }

  const label = t('calls.screenOf', { name: participant.name });
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={t('calls.openFullScreen')}
      onPress={onExpand}
      style={[styles.tile, frame]}
    >
      <Spinner />
      {isOnScreen && <CallVideo session={session} participant={participant} source="screen" />}
      <TileLabel text={label}>
        <Icon icon={MonitorArrowUpIcon} size={14} />
      </TileLabel>
      <View style={styles.expandIcon}>
        <Icon icon={ArrowsOutSimpleIcon} size={14} weight="bold" />
      </View>
    </Touchable>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  tile: {
    position: 'absolute',
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    borderRadius: radius.xl,
    backgroundColor: colors.surfaceCard,
  },
  expandIcon: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    padding: 6,
    borderRadius: radius.full,
    backgroundColor: colors.scrim,
  },
}));
