import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useConversationQuery } from '@/features/conversations/conversationQueries';
import { navigateBack } from '@/lib/navigation';

import { useAddGroupMembersMutation } from './groupMutations';
import { MemberSelectionScreen } from './MemberSelectionScreen';

export function AddMembersScreen({ conversationId }: { conversationId: string }): ReactNode {
  const { t } = useTranslation();
  const members = useConversationQuery(conversationId).data?.members ?? [];
  const addMutation = useAddGroupMembersMutation(conversationId);
  return (
    <MemberSelectionScreen
      title={t('groups.addMembers')}
      memberIds={members.map(({ id }) => id)}
      minimumCount={1}
      submitLabel={t('groups.add')}
      isSubmitting={addMutation.isPending}
      onSubmit={(userIds) => addMutation.mutate(userIds, { onSuccess: navigateBack })}
    />
  );
}
