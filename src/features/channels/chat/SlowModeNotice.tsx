import { useQuery } from '@tanstack/react-query';
import { TimerIcon } from 'phosphor-react-native/src/icons/Timer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAccount } from '@/account/Account';
import type { Channel } from '@/api/generated';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { getMessageWindowQuery } from '@/features/messages/messageQueries';
import { useSecondsUntil } from '@/hooks/useDeadline';
import { spacing } from '@/theme/metrics';

import { formatSlowMode } from '../formatSlowMode';

/** Shows the wait between messages. A message sent early stays in the outbox until it is over. */
export function SlowModeNotice({ channel }: { channel: Channel }): ReactNode {
  const { t } = useTranslation();
  const { slowModeSeconds } = channel;
  const secondsLeft = useSecondsUntil(useLastSentAtMs(channel.id) + slowModeSeconds * 1000);
  const isExempt = channel.permissions.includes('manage_messages');
  const color = secondsLeft > 0 && !isExempt ? 'warningText' : 'textMuted';

  function getNotice(): string {
    if (isExempt) return t('channels.slowMode.exempt');
    return secondsLeft > 0
      ? t('channels.slowMode.countdown', { duration: formatSlowMode(secondsLeft) })
      : t('channels.slowMode.notice', { duration: formatSlowMode(slowModeSeconds) });
  }

  return (
    <View style={styles.notice}>
      <Icon icon={TimerIcon} color={color} size={13} />
      <Text variant="caption" color={color} style={styles.text}>
        {getNotice()}
      </Text>
    </View>
  );
}

/** Returns 0 if none of the channel's latest messages is the user's. */
function useLastSentAtMs(channelId: string): number {
  const account = useAccount();
  const { data: sentAt } = useQuery({
    ...getMessageWindowQuery(account, channelId, 'latest'),
    enabled: false,
    select: ({ messages }) =>
      messages.findLast(({ authorId }) => authorId === account.userId)?.createdAt,
  });
  return sentAt ? Date.parse(sentAt) : 0;
}

const styles = StyleSheet.create({
  notice: {
    maxWidth: '80%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingRight: spacing.lg,
    paddingBottom: spacing.xxs,
  },
  text: { flexShrink: 1 },
});
