import { MicrophoneIcon } from 'phosphor-react-native/src/icons/Microphone';
import { MicrophoneSlashIcon } from 'phosphor-react-native/src/icons/MicrophoneSlash';
import { PhoneDisconnectIcon } from 'phosphor-react-native/src/icons/PhoneDisconnect';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CallParticipant } from '@/api/generated';
import { confirmAction } from '@/components/confirmAction';
import { IconButton } from '@/components/IconButton';
import { useCommunityQuery } from '@/features/communities/communityQueries';
import { useMemberQuery } from '@/features/communities/memberQueries';

import { useDisconnectParticipantMutation, useMuteParticipantMutation } from './callQueries';

type ParticipantModerationButtonsProps = {
  communityId: string;
  channelId: string;
  participant: CallParticipant;
};

/** Shows only the actions that the user may take on this participant. */
export function ParticipantModerationButtons({
  communityId,
  channelId,
  participant: { user, name, isMutedByModerator },
}: ParticipantModerationButtonsProps): ReactNode {
  const { t } = useTranslation();
  const channel = useCommunityQuery(communityId).data?.channels.find(({ id }) => id === channelId);
  const member = useMemberQuery(communityId, user.id).data;
  const path = { scopeId: channelId, userId: user.id };
  const muteMutation = useMuteParticipantMutation(path);
  const disconnectMutation = useDisconnectParticipantMutation(path);

  async function confirmDisconnect(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('calls.disconnectTitle', { name }),
      message: t('calls.disconnectMessage'),
      confirmLabel: t('calls.disconnect'),
    });
    if (isConfirmed) disconnectMutation.mutate();
  }

  if (!channel || !member?.isBelowViewer) return null;
  return (
    <>
      {channel.permissions.includes('timeout') && (
        <IconButton
          icon={isMutedByModerator ? MicrophoneIcon : MicrophoneSlashIcon}
          label={t(isMutedByModerator ? 'calls.unmuteParticipant' : 'calls.muteParticipant', {
            name,
          })}
          variant="neutral"
          isDisabled={muteMutation.isPending}
          onPress={() => muteMutation.mutate(!isMutedByModerator)}
        />
      )}
      {channel.permissions.includes('kick') && (
        <IconButton
          icon={PhoneDisconnectIcon}
          label={t('calls.disconnectParticipant', { name })}
          variant="dangerSoft"
          isDisabled={disconnectMutation.isPending}
          onPress={() => void confirmDisconnect()}
        />
      )}
    </>
  );
}
