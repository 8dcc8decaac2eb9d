import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Channel } from '@/api/generated';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { getChannelHref } from '@/features/channels/channelRoutes';

type MessageLinkProps = {
  channel: Channel;
  /** Null opens the channel at its end. */
  sequenceNumber: number | null;
};

/** The name of a channel, which opens it at a message. */
export function MessageLink({ channel, sequenceNumber }: MessageLinkProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t('reports.viewInChannel', { name: channel.name })}
      hitSlop={13}
      onPress={() =>
        router.push(getChannelHref(channel.communityId, channel.id, sequenceNumber ?? undefined))
      }
      style={styles.link}
    >
      <Text variant="footnote" font="medium" color="primaryText" numberOfLines={1}>
        #{channel.name}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({ link: { flexShrink: 1 } });
