import { FlagIcon } from 'phosphor-react-native/src/icons/Flag';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { IconTile } from '@/components/Icon';
import { Span, Text } from '@/components/Text';
import type { LocalNotification } from '@/services/Notifier';
import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles, useStyles } from '@/theme/themedStyles';

const AVATAR_SIZE = 40;

type NotificationCardProps = Pick<LocalNotification, 'title' | 'subtitle' | 'body' | 'sender'>;

export function NotificationCard({
  title,
  subtitle,
  body,
  sender,
}: NotificationCardProps): ReactNode {
  const styles = useStyles(themedStyles);
  return (
    <View style={styles.card}>
      {sender ? (
        <Avatar {...sender} size={AVATAR_SIZE} />
      ) : (
        <IconTile icon={FlagIcon} tone="warning" size={AVATAR_SIZE} />
      )}
      <View style={styles.text}>
        <Text font="semibold" numberOfLines={1}>
          {title}
          {Boolean(subtitle) && <Span font="regular" color="textMuted">{` · ${subtitle}`}</Span>}
        </Text>
        <Text variant="footnote" numberOfLines={2}>
          {body}
        </Text>
      </View>
    </View>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.xl,
    borderCurve: 'continuous',
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0 2px 8px ${colors.tintOnFill}`,
  },
  text: { flex: 1 },
}));
