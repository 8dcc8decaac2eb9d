import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Call, CallParticipant } from '@/api/generated';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { UserAvatar } from '@/features/users/UserAvatar';
import { useDisclosure } from '@/hooks/useDisclosure';
import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles, useStyles } from '@/theme/themedStyles';

import { describeParticipant } from './callText';
import { ParticipantsSheet } from './ParticipantsSheet';
import { ParticipantStateIcons } from './ParticipantStateIcons';
import { useIsSpeaking } from './useIsSpeaking';

/** The list under a voice channel's row. It opens the sheet with the moderation actions. */
export function VoiceChannelParticipants({ call }: { call: Call }): ReactNode {
  const styles = useStyles(themedStyles);
  const sheet = useDisclosure();
  const labels = call.participants.map((item) => describeParticipant(item.name, item));
  return (
    <>
      <Touchable
        aria-label={labels.join('; ')}
        feedback="highlight"
        hitSlop={6}
        onPress={sheet.open}
        style={styles.list}
      >
        {call.participants.map((participant) => (
          <ParticipantLine key={participant.id} participant={participant} />
        ))}
      </Touchable>
      <ParticipantsSheet call={call} isOpen={sheet.isOpen} onClose={sheet.close} />
    </>
  );
}

function ParticipantLine({ participant }: { participant: CallParticipant }): ReactNode {
  const styles = useStyles(themedStyles);
  const isSpeaking = useIsSpeaking(participant);
  return (
    <View style={styles.line}>
      <View style={[styles.avatarRing, isSpeaking && styles.speakingRing]}>
        <UserAvatar user={participant.user} size={22} />
      </View>
      <Text
        variant="footnote"
        font="medium"
        color={isSpeaking ? 'textPrimary' : 'textMuted'}
        numberOfLines={1}
        style={styles.name}
      >
        {participant.name}
      </Text>
      <ParticipantStateIcons participant={participant} />
    </View>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  list: { marginLeft: 38, marginRight: spacing.sm, borderRadius: radius.md },
  line: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: 6,
    paddingRight: 10,
  },
  avatarRing: { padding: 1, borderRadius: radius.full, borderWidth: 2, borderColor: 'transparent' },
  speakingRing: { borderColor: colors.successText },
  name: { flex: 1 },
}));
