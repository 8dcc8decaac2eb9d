import { useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';
import { t } from 'i18next';
import { type ReactNode, useEffect, useEffectEvent, useId, useState } from 'react';

import { useAccount } from '@/account/Account';
import { showToast } from '@/components/toast';
import { useActiveCall } from '@/features/calls/activeCall';

import { fetchAttachmentUri } from '../attachmentUris';
import {
  configureAudioSession,
  isInCall,
  stopVoiceMessage,
  useActiveVoiceMessage,
} from '../audioSession';
import { VoiceControls, type VoiceMessageProps } from './VoiceControls';

/** Only the voice message that was started last holds a native player. */
export function VoiceMessage(props: VoiceMessageProps): ReactNode {
  const viewId = useId();
  const isActive = useActiveVoiceMessage((state) => state.viewId === viewId);
  if (isActive) return <ActiveVoiceMessage {...props} />;

  const activate = (): void => useActiveVoiceMessage.setState({ viewId });
  return (
    <VoiceControls
      {...props}
      isPlaying={false}
      positionSeconds={null}
      onToggle={activate}
      onSeek={activate}
    />
  );
}

function ActiveVoiceMessage(props: VoiceMessageProps): ReactNode {
  const account = useAccount();
  // By default a player deactivates the audio session when it pauses, which would mute a call.
  const [keepAudioSessionActive] = useState(isInCall);
  const player = useAudioPlayer(null, { updateInterval: 100, keepAudioSessionActive });
  const status = useAudioPlayerStatus(player);

  useEffect(
    () =>
      useActiveCall.subscribe((call, previousCall) => {
        if (call.scopeId !== previousCall.scopeId) stopVoiceMessage();
      }),
    [],
  );

  const loadSource = useEffectEvent(async () => {
    await configureAudioSession('playback');
    return { uri: await fetchAttachmentUri(account, props.scopeId, props.attachment) };
  });

  useEffect(() => {
    let isReleased = false;
    loadSource().then(
      (source) => {
        if (isReleased) return;
        player.replace(source);
        player.play();
      },
      () => !isReleased && reportPlaybackFailure(),
    );
    const subscription = player.addListener('playbackStatusUpdate', ({ error, didJustFinish }) => {
      if (error) reportPlaybackFailure();
      if (didJustFinish) stopVoiceMessage();
    });
    return () => {
      isReleased = true;
      subscription.remove();
    };
  }, [player]);

  return (
    <VoiceControls
      {...props}
      isPlaying={status.playing}
      isLoading={!status.isLoaded}
      positionSeconds={status.currentTime}
      onToggle={() => (status.playing ? player.pause() : player.play())}
      onSeek={(seconds) => player.seekTo(seconds)}
    />
  );
}

function reportPlaybackFailure(): void {
  showToast('error', t('attachments.voice.playbackFailed'));
  stopVoiceMessage();
}
