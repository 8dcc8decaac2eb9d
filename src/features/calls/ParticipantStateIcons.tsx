import { MicrophoneSlashIcon } from 'phosphor-react-native/src/icons/MicrophoneSlash';
import { MonitorArrowUpIcon } from 'phosphor-react-native/src/icons/MonitorArrowUp';
import { VideoCameraIcon } from 'phosphor-react-native/src/icons/VideoCamera';
import type { ReactNode } from 'react';

import type { CallParticipant } from '@/api/generated';
import { Icon } from '@/components/Icon';

export function ParticipantStateIcons({
  participant,
}: {
  participant: CallParticipant;
}): ReactNode {
  const { activeSources, isConnected, isMutedByModerator } = participant;
  return (
    <>
      {activeSources.includes('screen') && (
        <Icon icon={MonitorArrowUpIcon} color="successText" size={16} />
      )}
      {activeSources.includes('camera') && (
        <Icon icon={VideoCameraIcon} color="textMuted" size={16} />
      )}
      {isConnected && !activeSources.includes('microphone') && (
        <Icon
          icon={MicrophoneSlashIcon}
          color={isMutedByModerator ? 'dangerText' : 'textMuted'}
          size={16}
        />
      )}
    </>
  );
}
