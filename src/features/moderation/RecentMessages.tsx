import { EyeIcon } from 'phosphor-react-native/src/icons/Eye';
import { PaperclipIcon } from 'phosphor-react-native/src/icons/Paperclip';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Community, MemberMessage } from '@/api/generated';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { IconLabel } from '@/components/IconLabel';
import { SettingsRow } from '@/components/SettingsRow';
import { Text } from '@/components/Text';
import { QueryContent } from '@/features/connection/QueryContent';
import { confirmMessageDeletion } from '@/features/messages/confirmMessageDeletion';
import { formatTimeAgo } from '@/i18n/formatters';
import { spacing } from '@/theme/metrics';

import { MessageLink } from './MessageLink';
import { useDeleteMemberMessageMutation, useMemberMessagesQuery } from './moderationQueries';
import { UnformattedText } from './UnformattedText';

type RecentMessagesProps = { community: Community; userId: string };

export function RecentMessages({ community, userId }: RecentMessagesProps): ReactNode {
  const { t } = useTranslation();
  const query = useMemberMessagesQuery({ communityId: community.id, userId });
  return (
    <QueryContent query={query}>
      {(messages) => (
        <Card title={t('moderation.member.recentMessages')}>
          <View style={styles.notice}>
            <IconLabel icon={EyeIcon} text={t('moderation.member.auditNotice')} />
          </View>
          {messages.length === 0 && <SettingsRow title={t('moderation.member.noMessages')} />}
          {messages.map((message) => (
            <RecentMessageRow key={message.id} community={community} message={message} />
          ))}
        </Card>
      )}
    </QueryContent>
  );
}

type RecentMessageRowProps = { community: Community; message: MemberMessage };

function RecentMessageRow({ community, message }: RecentMessageRowProps): ReactNode {
  const { t } = useTranslation();
  const deleteMutation = useDeleteMemberMessageMutation(community.id);
  const channel = community.channels.find(({ id }) => id === message.scopeId);

  async function deleteMessage(): Promise<void> {
    if (await confirmMessageDeletion()) deleteMutation.mutate(message.id);
  }

  return (
    <View style={styles.row}>
      <View style={styles.content}>
        <View style={styles.heading}>
          {channel && <MessageLink channel={channel} sequenceNumber={message.sequenceNumber} />}
          <Text variant="caption" color="textMuted">
            {formatTimeAgo(message.createdAt)}
          </Text>
        </View>
        <UnformattedText body={message.body} />
        {message.attachmentKind && (
          <IconLabel icon={PaperclipIcon} text={t('moderation.member.attachment')} />
        )}
      </View>
      {channel?.permissions.includes('manage_messages') && (
        <IconButton
          icon={TrashIcon}
          label={t('moderation.member.deleteMessage')}
          color="textMuted"
          isDisabled={deleteMutation.isPending}
          onPress={deleteMessage}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { padding: 14 },
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  content: { flex: 1, gap: spacing.xxs, padding: 14 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
