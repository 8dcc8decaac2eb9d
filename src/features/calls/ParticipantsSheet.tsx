import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Call } from '@/api/generated';
import { Sheet, type SheetControlProps } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { ProfileLink } from '@/features/users/ProfileLink';
import { UserAvatar } from '@/features/users/UserAvatar';
import { sizes, spacing } from '@/theme/metrics';

import { ParticipantModerationButtons } from './ParticipantModerationButtons';
import { ParticipantStateIcons } from './ParticipantStateIcons';

export function ParticipantsSheet({
  call,
  ...controlProps
}: SheetControlProps & { call: Call }): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t('calls.participants')} {...controlProps}>
      <View role="list">
        {call.participants.map((participant) => (
          <View key={participant.id} role="listitem" style={styles.row}>
            <ProfileLink userId={participant.user.id}>
              <UserAvatar user={participant.user} size={sizes.messageAvatar} />
            </ProfileLink>
            <View style={styles.name}>
              <Text font="semibold" numberOfLines={1}>
                {participant.name}
              </Text>
              <Text variant="footnote" color="textMuted" numberOfLines={2}>
                {participant.isMutedByModerator
                  ? t('calls.mutedByModerator')
                  : `@${participant.user.username}`}
              </Text>
            </View>
            <ParticipantStateIcons participant={participant} />
            {call.scope.communityId !== null && (
              <ParticipantModerationButtons
                communityId={call.scope.communityId}
                channelId={call.scopeId}
                participant={participant}
              />
            )}
          </View>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.sm },
  name: { flex: 1, marginLeft: spacing.xs },
});
