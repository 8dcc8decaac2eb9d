import { valibotResolver } from '@hookform/resolvers/valibot';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { useAccount } from '@/account/Account';
import type { ChangeEmailRequest, CurrentUser } from '@/api/generated';
import { Button } from '@/components/Button';
import { FormTextField } from '@/components/FormTextField';
import { showToast } from '@/components/toast';
import { currentPasswordSchema, emailSchema, mailedCodeSchema } from '@/features/auth/authSchemas';
import { CurrentPasswordField, EmailField } from '@/features/auth/credentialFields';
import { getNextFieldProps, MAILED_CODE_INPUT_PROPS } from '@/features/auth/inputProps';
import { cacheCurrentUser, useCurrentUserQuery } from '@/features/users/userQueries';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { navigateBack } from '@/lib/navigation';

import { AccountFormScreen } from './AccountFormScreen';

const emailChangeSchema = v.object({ email: emailSchema, password: currentPasswordSchema });
const confirmationSchema = v.object({ code: mailedCodeSchema });

export function ChangeEmailScreen(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const [unconfirmedRequest, setUnconfirmedRequest] = useState<ChangeEmailRequest | null>(null);

  function completeChange(user: CurrentUser): void {
    cacheCurrentUser(account, user);
    showToast('success', t('accountSettings.email.changed', { email: user.email }));
    navigateBack();
  }

  async function changeEmail(body: ChangeEmailRequest): Promise<void> {
    const { data } = await account.api.changeEmail({ body });
    if (data.isConfirmationRequired) {
      setUnconfirmedRequest(body);
    } else {
      completeChange(data.user);
    }
  }

  return unconfirmedRequest ? (
    <ConfirmationForm request={unconfirmedRequest} onConfirmed={completeChange} />
  ) : (
    <NewEmailForm onSubmit={changeEmail} />
  );
}

type NewEmailFormProps = { onSubmit: (request: ChangeEmailRequest) => Promise<void> };

function NewEmailForm({ onSubmit }: NewEmailFormProps): ReactNode {
  const { t } = useTranslation();
  const email = useCurrentUserQuery().data?.email;
  const form = useForm({
    resolver: valibotResolver(emailChangeSchema),
    mode: 'onTouched',
    defaultValues: { email: '', password: '' },
  });
  const { submit } = useFormSubmit(form, onSubmit, {
    email_taken: 'email',
    wrong_password: 'password',
  });

  return (
    <AccountFormScreen
      control={form.control}
      title={t('accountSettings.email.title')}
      description={t('accountSettings.email.description')}
      submitLabel={t('accountSettings.email.title')}
      onSubmit={submit}
    >
      <EmailField
        control={form.control}
        name="email"
        label={t('accountSettings.email.newEmail')}
        hint={email ? t('accountSettings.email.currentEmail', { email }) : undefined}
        {...getNextFieldProps(() => form.setFocus('password'))}
      />
      <CurrentPasswordField control={form.control} name="password" onSubmitEditing={submit} />
    </AccountFormScreen>
  );
}

type ConfirmationFormProps = {
  request: ChangeEmailRequest;
  onConfirmed: (user: CurrentUser) => void;
};

function ConfirmationForm({ request, onConfirmed }: ConfirmationFormProps): ReactNode {
  const { t } = useTranslation();
  const { api } = useAccount();
  const form = useForm({
    resolver: valibotResolver(confirmationSchema),
    defaultValues: { code: '' },
  });
  const { submit } = useFormSubmit(
    form,
    async (body) => onConfirmed((await api.confirmEmail({ body })).data),
    { invalid_mailed_code: 'code' },
  );
  const resendMutation = useMutation({
    mutationFn: () => api.changeEmail({ body: request }),
    onSuccess: () => showToast('success', t('auth.codeResent')),
  });

  return (
    <AccountFormScreen
      control={form.control}
      title={t('auth.checkEmailTitle')}
      description={t('accountSettings.email.codeSent', { email: request.email })}
      submitLabel={t('accountSettings.email.confirm')}
      onSubmit={submit}
      secondaryAction={
        <Button
          label={t('auth.resendCode')}
          variant="soft"
          isLoading={resendMutation.isPending}
          onPress={resendMutation.mutate}
        />
      }
    >
      <FormTextField
        control={form.control}
        name="code"
        label={t('auth.mailedCode')}
        {...MAILED_CODE_INPUT_PROPS}
        returnKeyType="go"
        onSubmitEditing={submit}
      />
    </AccountFormScreen>
  );
}
