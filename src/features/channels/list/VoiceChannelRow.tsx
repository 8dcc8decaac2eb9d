import type { ReactNode } from 'react';

import { useAccount } from '@/account/Account';
import type { Channel } from '@/api/generated';
import { startCall } from '@/features/calls/activeCall';

import { ChannelRow } from './ChannelRow';

export function VoiceChannelRow({ channel }: { channel: Channel }): ReactNode {
  const account = useAccount();
  return <ChannelRow channel={channel} onPress={() => startCall(account, channel.id, 'voice')} />;
}
