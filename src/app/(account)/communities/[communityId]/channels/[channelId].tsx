import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ChannelScreen } from '@/features/channels/chat/ChannelScreen';

type Params = { communityId: string; channelId: string; sequenceNumber?: string };

export default function ChannelRoute(): ReactNode {
  const { communityId, channelId, sequenceNumber } = useLocalSearchParams<Params>();
  return (
    <ChannelScreen
      key={channelId}
      communityId={communityId}
      channelId={channelId}
      targetSequenceNumber={Number(sequenceNumber) || null}
    />
  );
}
