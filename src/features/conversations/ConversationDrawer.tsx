import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useAccount } from '@/account/Account';
import { SectionHeader } from '@/components/SectionHeader';
import { GroupActions } from '@/features/groups/GroupActions';
import { RemoveMemberButton } from '@/features/groups/RemoveMemberButton';
import { ScopeActions } from '@/features/scopes/ScopeActions';
import { UserRow } from '@/features/users/UserRow';
import { spacing } from '@/theme/metrics';

import type { ConversationDetails } from './conversationDetails';
import { ConversationHeading } from './ConversationHeading';

type ConversationDrawerProps = { conversation: ConversationDetails };

export function ConversationDrawer({ conversation }: ConversationDrawerProps): ReactNode {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const { id, kind, members, ownerId } = conversation;
  return (
    <ScrollView>
      <View style={styles.header}>
        <ConversationHeading conversation={conversation} />
      </View>
      <ScopeActions scopeId={id} />
      <SectionHeader title={t('groups.membersSection', { count: members.length })} />
      {members.map((member) => (
        <UserRow
          key={member.id}
          user={member}
          detail={member.id === ownerId ? t('groups.owner') : undefined}
          actions={
            ownerId === userId &&
            member.id !== userId && <RemoveMemberButton conversationId={id} member={member} />
          }
        />
      ))}
      {kind === 'group' && <GroupActions group={conversation} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
