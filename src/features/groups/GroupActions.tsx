import { router } from 'expo-router';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { SignOutIcon } from 'phosphor-react-native/src/icons/SignOut';
import { UserPlusIcon } from 'phosphor-react-native/src/icons/UserPlus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAccount } from '@/account/Account';
import { Card } from '@/components/Card';
import { DestructiveRow } from '@/components/DestructiveRow';
import { SettingsRow } from '@/components/SettingsRow';
import { Sheet } from '@/components/Sheet';
import {
  type ConversationDetails,
  getConversationTitle,
  listOtherMembers,
} from '@/features/conversations/conversationDetails';
import { useDisclosure } from '@/hooks/useDisclosure';
import { spacing } from '@/theme/metrics';

import { MAX_GROUP_SIZE, useLeaveGroupMutation } from './groupMutations';
import { RenameGroupForm } from './RenameGroupForm';

export function GroupActions({ group }: { group: ConversationDetails }): ReactNode {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const renameSheet = useDisclosure();
  const leaveMutation = useLeaveGroupMutation();
  const isFull = group.members.length >= MAX_GROUP_SIZE;

  function getLeaveConsequence(): string {
    const [successor] = listOtherMembers(group, userId);
    if (!successor) return t('groups.leaveAsLastMessage');
    if (group.ownerId !== userId) return t('groups.leaveMessage');
    return t('groups.leaveAsOwnerMessage', { name: successor.displayName });
  }

  return (
    <View style={styles.actions}>
      <Card>
        <SettingsRow
          icon={UserPlusIcon}
          title={t('groups.addMembers')}
          description={isFull ? t('groups.full') : undefined}
          onPress={isFull ? undefined : () => router.push(`/groups/${group.id}/add-members`)}
        />
        <SettingsRow
          icon={PencilSimpleIcon}
          title={t('groups.rename')}
          onPress={renameSheet.open}
        />
      </Card>
      <Card>
        <DestructiveRow
          icon={SignOutIcon}
          title={t('groups.leave')}
          confirmation={{
            title: t('groups.leaveTitle', { name: getConversationTitle(group, userId) }),
            message: getLeaveConsequence(),
            confirmLabel: t('groups.leaveConfirm'),
          }}
          isPending={leaveMutation.isPending}
          onConfirm={() =>
            leaveMutation.mutate(group.id, { onSuccess: () => router.dismissTo('/') })
          }
        />
      </Card>
      <Sheet title={t('groups.rename')} isOpen={renameSheet.isOpen} onClose={renameSheet.close}>
        <RenameGroupForm group={group} onSaved={renameSheet.close} />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.lg, padding: spacing.lg },
});
