import type { ReactNode } from 'react';

import type { Channel } from '@/api/generated';

import { ChannelRow } from './ChannelRow';

export function VoiceChannelRow({ channel }: { channel: Channel }): ReactNode {
  return <ChannelRow channel={channel} />;
}
