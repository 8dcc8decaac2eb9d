import { valibotResolver } from '@hookform/resolvers/valibot';
import { isPlainObject } from 'es-toolkit/predicate';
import { useMutation } from '@tanstack/react-query';
import { noop } from 'es-toolkit/function';
import { t } from 'i18next';
import { type Control, useForm } from 'react-hook-form';
import * as v from 'valibot';

import { useAccount } from '@/account/Account';
import { closeAccount } from '@/account/accountLifecycle';
import type {
  CommunitySummary,
  CurrentUser,
  DeleteAccountRequest,
  UserSummary,
} from '@/api/generated';
import { confirmAction } from '@/components/confirmAction';
import { showToast } from '@/components/toast';
import { currentPasswordSchema } from '@/features/auth/authSchemas';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { formatList } from '@/i18n/formatters';

/** By community id. Null deletes the community. */
type NewOwners = Record<string, UserSummary | null>;
/** `password` is null for an account that has none. */
type DeletionValues = { newOwners: NewOwners; password: string | null };
type DeleteAccountForm = ReturnType<typeof useFormSubmit> & { control: Control<DeletionValues> };

export function useDeleteAccountForm(
  user: CurrentUser,
  communities: CommunitySummary[],
): DeleteAccountForm {
  const account = useAccount();
  const schema = v.object({
    newOwners: v.pipe(
      v.custom<NewOwners>(isPlainObject),
      v.check(
        (newOwners) => communities.every(({ id }) => id in newOwners),
        () => t('accountSettings.deletion.choiceRequired'),
      ),
    ),
    password: v.nullable(currentPasswordSchema),
  });
  const form = useForm({
    resolver: valibotResolver(schema),
    defaultValues: { newOwners: {}, password: user.hasPassword ? '' : null },
  });
  const deletionMutation = useMutation({
    mutationFn: async (body: DeleteAccountRequest) => {
      await account.api.deleteAccount({ body });
      await closeAccount(account, { keepsUnsent: false });
      showToast('success', t('accountSettings.deletion.deleted'));
    },
    onError: noop,
  });

  function confirmDeletion(newOwners: NewOwners): Promise<boolean> {
    const names = formatList(
      communities.filter(({ id }) => !newOwners[id]).map(({ name }) => name),
    );
    return confirmAction({
      title: t('accountSettings.deletion.confirmTitle', { username: user.username }),
      message: names
        ? t('accountSettings.deletion.confirmMessageWithCommunities', { names })
        : t('accountSettings.deletion.confirmMessage'),
      confirmLabel: t('accountSettings.deletion.title'),
    });
  }

  async function deleteAccount({ newOwners, password }: DeletionValues): Promise<void> {
    if (!(await confirmDeletion(newOwners))) return;
    const ownedCommunities = communities.map(({ id }) => ({
      communityId: id,
      newOwnerId: newOwners[id]?.id ?? null,
    }));
    await deletionMutation.mutateAsync({ password, ownedCommunities });
  }

  const { submit, formError } = useFormSubmit(form, deleteAccount, { wrong_password: 'password' });
  return { control: form.control, submit, formError, isSubmitting: deletionMutation.isPending };
}
