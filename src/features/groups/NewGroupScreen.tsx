import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/account/Account';
import { getConversationHref } from '@/features/conversations/conversationRoutes';

import { useCreateGroupMutation } from './groupMutations';
import { MemberSelectionScreen } from './MemberSelectionScreen';

export function NewGroupScreen(): ReactNode {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const createMutation = useCreateGroupMutation();
  return (
    <MemberSelectionScreen
      title={t('groups.newGroup')}
      memberIds={[userId]}
      minimumCount={2}
      submitLabel={t('groups.create')}
      isSubmitting={createMutation.isPending}
      onSubmit={(userIds) =>
        createMutation.mutate(userIds, {
          onSuccess: (group) => router.replace(getConversationHref(group.id)),
        })
      }
    />
  );
}
