import type { ReactNode } from 'react';

import { useAccount } from '@/account/Account';
import type { Channel } from '@/api/generated';
import { Text } from '@/components/Text';
import { startCall } from '@/features/calls/activeCall';
import { useScopeCall } from '@/features/calls/callQueries';
import { ElapsedTime } from '@/features/calls/ElapsedTime';
import { VoiceChannelParticipants } from '@/features/calls/VoiceChannelParticipants';

import { ChannelRow } from './ChannelRow';

export function VoiceChannelRow({ channel }: { channel: Channel }): ReactNode {
  const account = useAccount();
  const call = useScopeCall(channel.id);
  return (
    <>
      <ChannelRow
        channel={channel}
        isEmphasized={call !== undefined}
        trailing={
          call && (
            <Text variant="caption" color="successText">
              <ElapsedTime since={call.startedAt} />
            </Text>
          )
        }
        onPress={() => void startCall(account, channel.id, 'voice')}
      />
      {call && <VoiceChannelParticipants call={call} />}
    </>
  );
}
