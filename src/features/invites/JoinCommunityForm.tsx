import { valibotResolver } from '@hookform/resolvers/valibot';
import { router } from 'expo-router';
import { t } from 'i18next';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';

import { useAccount } from '@/account/Account';
import type { InvitePreview } from '@/api/generated';
import { Button } from '@/components/Button';
import { FormTextField } from '@/components/FormTextField';
import { InlineError } from '@/components/InlineError';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useSheetAutoFocus } from '@/hooks/useSheetAutoFocus';

import { parseInviteInput } from './inviteLink';
import { InvitePreviewCard } from './InvitePreviewCard';

const joinSchema = v.object({
  invite: v.pipe(
    v.string(),
    v.trim(),
    v.minLength(1, () => t('invites.inputRequired')),
  ),
});

/** Takes a code or a link, and then shows the community's preview in its place. */
export function JoinCommunityForm({ onFinished }: { onFinished: () => void }): ReactNode {
  const { api, server } = useAccount();
  const [result, setResult] = useState<{ code: string; preview: InvitePreview }>();
  const form = useForm({ resolver: valibotResolver(joinSchema), defaultValues: { invite: '' } });
  useSheetAutoFocus(form, 'invite');

  async function lookUpInvite({ invite }: { invite: string }): Promise<void> {
    const reference = parseInviteInput(invite);
    if (!reference) return form.setError('invite', { message: t('errors.invalid_invite') });
    const { code, serverAddress } = reference;
    if (serverAddress === null || serverAddress === server.baseUrl) {
      setResult({ code, preview: (await api.previewInvite({ path: { code } })).data });
    } else {
      onFinished();
      router.push({ pathname: '/invite', params: { server: serverAddress, code } });
    }
  }

  const { submit, isSubmitting, formError } = useFormSubmit(form, lookUpInvite, {
    invalid_invite: 'invite',
  });

  if (result) return <InvitePreviewCard {...result} onJoined={onFinished} />;
  return (
    <>
      <FormTextField
        control={form.control}
        name="invite"
        label={t('invites.inputLabel')}
        hint={t('invites.inputHint')}
        inputMode="url"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <InlineError message={formError} />
      <Button label={t('invites.continue')} isLoading={isSubmitting} onPress={submit} />
    </>
  );
}
