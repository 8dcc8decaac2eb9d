import { MicrophoneIcon } from 'phosphor-react-native/src/icons/Microphone';
import { MicrophoneSlashIcon } from 'phosphor-react-native/src/icons/MicrophoneSlash';
import { MonitorArrowUpIcon } from 'phosphor-react-native/src/icons/MonitorArrowUp';
import { VideoCameraIcon } from 'phosphor-react-native/src/icons/VideoCamera';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { CallMediaSource } from '@/api/generated';
import { showToast } from '@/components/toast';

import { CallControlButton } from './CallControlButton';
import type { CallSession } from './session/CallSession';
import { isSourceAllowed } from './session/sessionState';

const APPEARANCES = {
  microphone: {
    active: { icon: MicrophoneIcon, label: 'calls.mute', variant: 'neutral' },
    inactive: { icon: MicrophoneSlashIcon, label: 'calls.unmute', variant: 'selected' },
  },
  camera: {
    active: { icon: VideoCameraIcon, label: 'calls.turnCameraOff', variant: 'selected' },
    inactive: { icon: VideoCameraIcon, label: 'calls.turnCameraOn', variant: 'neutral' },
  },
  screen: {
    active: { icon: MonitorArrowUpIcon, label: 'calls.stopSharing', variant: 'selected' },
    inactive: { icon: MonitorArrowUpIcon, label: 'calls.shareScreen', variant: 'neutral' },
  },
} as const;

type SourceButtonProps = { session: CallSession; source: CallMediaSource; size: number };

/** Toggles the microphone, the camera or screen sharing. */
export function SourceButton({ session, source, size }: SourceButtonProps): ReactNode {
  const { t } = useTranslation();
  const isActive = useStore(session.store, (state) => state.activeSources.includes(source));
  const { icon, label, variant } = APPEARANCES[source][isActive ? 'active' : 'inactive'];

  function toggleSource(): void {
    if (isActive) {
      session.localMedia.disableSource(source);
    } else if (isSourceAllowed(session.store.getState(), source)) {
      void session.localMedia.enableSource(source);
    } else {
      showToast('warning', t(`calls.forbidden.${source}`));
    }
  }

  return (
    <CallControlButton
      icon={icon}
      label={t(label)}
      variant={variant}
      size={size}
      onPress={toggleSource}
    />
  );
}
