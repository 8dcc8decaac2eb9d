import { valibotResolver } from '@hookform/resolvers/valibot';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { useAccount } from '@/account/Account';
import type { ChangePasswordRequest } from '@/api/generated';
import { showToast } from '@/components/toast';
import { currentPasswordSchema, newPasswordSchema } from '@/features/auth/authSchemas';
import { CurrentPasswordField, NewPasswordField } from '@/features/auth/credentialFields';
import { getNextFieldProps } from '@/features/auth/inputProps';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { navigateBack } from '@/lib/navigation';

import { AccountFormScreen } from './AccountFormScreen';
import { refreshDevices } from './deviceQueries';

const passwordChangeSchema = v.object({
  currentPassword: currentPasswordSchema,
  newPassword: newPasswordSchema,
});

export function ChangePasswordScreen(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const form = useForm({
    resolver: valibotResolver(passwordChangeSchema),
    mode: 'onTouched',
    defaultValues: { currentPassword: '', newPassword: '' },
  });

  async function changePassword(body: ChangePasswordRequest): Promise<void> {
    await account.api.changePassword({ body });
    void refreshDevices(account);
    showToast('success', t('accountSettings.password.changed'));
    navigateBack();
  }

  const { submit } = useFormSubmit(form, changePassword, { wrong_password: 'currentPassword' });

  return (
    <AccountFormScreen
      control={form.control}
      title={t('accountSettings.password.title')}
      description={t('accountSettings.password.description')}
      submitLabel={t('accountSettings.password.title')}
      onSubmit={submit}
    >
      <CurrentPasswordField
        control={form.control}
        name="currentPassword"
        {...getNextFieldProps(() => form.setFocus('newPassword'))}
      />
      <NewPasswordField control={form.control} name="newPassword" onSubmitEditing={submit} />
    </AccountFormScreen>
  );
}
