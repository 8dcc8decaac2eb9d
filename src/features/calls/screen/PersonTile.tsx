import { LinearGradient } from 'expo-linear-gradient';
import { MicrophoneSlashIcon } from 'phosphor-react-native/src/icons/MicrophoneSlash';
import { WaveformIcon } from 'phosphor-react-native/src/icons/Waveform';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CallParticipant, VideoQuality } from '@/api/generated';
import { Icon } from '@/components/Icon';
import { Spinner } from '@/components/Spinner';
import { UserAvatar } from '@/features/users/UserAvatar';
import { getAvatarGradient } from '@/theme/gradients';
import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles, useStyles } from '@/theme/themedStyles';

import { describeParticipant } from '../callText';
import type { CallSession } from '../session/CallSession';
import { useIsSpeaking } from '../useIsSpeaking';
import { CallVideo } from './CallVideo';
import { TileLabel } from './TileLabel';
import type { Size, TileFrame } from './tileLayout';

export type TileProps = {
  session: CallSession;
  participant: CallParticipant;
  frame: TileFrame;
  isOwn: boolean;
  isOnScreen: boolean;
};

export function PersonTile({
  session,
  participant,
  frame,
  isOwn,
  isOnScreen,
  isOverlay,
}: TileProps & { isOverlay: boolean }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(themedStyles);
  const { user, activeSources, isConnected } = participant;
  const isMuted = isConnected && !activeSources.includes('microphone');
  const isSpeaking = useIsSpeaking(participant);
  const name = isOwn ? t('common.you') : participant.name;
  const [, hue] = getAvatarGradient(user.id);
  return (
    <View
      accessible
      role="group"
      aria-label={describeParticipant(name, participant, isSpeaking)}
      style={[styles.tile, frame, isOverlay && styles.overlay]}
    >
      <LinearGradient colors={[`${hue}59`, `${hue}24`]} style={styles.fill} />
      <UserAvatar user={user} size={getAvatarSize(frame)} />
      {isOnScreen && activeSources.includes('camera') && (
        <CallVideo
          session={session}
          participant={participant}
          source="camera"
          quality={getVideoQuality(frame)}
          isOverlay={isOverlay}
        />
      )}
      {!isConnected && (
        <View style={styles.spinner}>
          <Spinner />
        </View>
      )}
      <TileLabel text={name}>
        {isMuted && <Icon icon={MicrophoneSlashIcon} size={14} weight="fill" />}
        {isSpeaking && <Icon icon={WaveformIcon} color="successText" size={14} weight="bold" />}
      </TileLabel>
      {isSpeaking && <View style={[styles.fill, styles.speakingBorder]} />}
    </View>
  );
}

function getAvatarSize({ width, height }: Size): number {
  return Math.min(104, Math.round(Math.min(width, height) * 0.36));
}

function getVideoQuality({ width, height }: Size): VideoQuality {
  const longestSide = Math.max(width, height);
  if (longestSide > 400) return 'high';
  return longestSide > 160 ? 'medium' : 'low';
}

const themedStyles = createThemedStyles((colors) => ({
  tile: {
    position: 'absolute',
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    // Keeps the avatar above the label in the smallest tile.
    paddingBottom: spacing.lg,
    borderRadius: radius.xl,
    backgroundColor: colors.surfaceCard,
  },
  overlay: { boxShadow: `0 4px 16px ${colors.scrim}` },
  fill: { position: 'absolute', inset: 0 },
  spinner: { position: 'absolute', top: spacing.md, right: spacing.md },
  speakingBorder: { borderRadius: radius.xl, borderWidth: 3, borderColor: colors.successText },
}));
