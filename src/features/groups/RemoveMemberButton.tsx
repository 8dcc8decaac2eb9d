import { UserMinusIcon } from 'phosphor-react-native/src/icons/UserMinus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { UserSummary } from '@/api/generated';
import { confirmAction } from '@/components/confirmAction';
import { IconButton } from '@/components/IconButton';

import { useRemoveGroupMemberMutation } from './groupMutations';

type RemoveMemberButtonProps = { conversationId: string; member: UserSummary };

export function RemoveMemberButton({ conversationId, member }: RemoveMemberButtonProps): ReactNode {
  const { t } = useTranslation();
  const removeMutation = useRemoveGroupMemberMutation(conversationId);
  const name = member.displayName;

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('groups.removeTitle', { name }),
      message: t('groups.removeMessage'),
      confirmLabel: t('common.remove'),
    });
    if (isConfirmed) removeMutation.mutate(member.id);
  }

  return (
    <IconButton
      icon={UserMinusIcon}
      label={t('groups.removeMember', { name })}
      variant="subtle"
      color="textMuted"
      isDisabled={removeMutation.isPending}
      onPress={confirmRemoval}
    />
  );
}
