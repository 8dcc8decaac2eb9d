import { valibotResolver } from '@hookform/resolvers/valibot';
import { t } from 'i18next';
import { DotsThreeIcon } from 'phosphor-react-native/src/icons/DotsThree';
import { MegaphoneIcon } from 'phosphor-react-native/src/icons/Megaphone';
import { ScalesIcon } from 'phosphor-react-native/src/icons/Scales';
import { SmileyAngryIcon } from 'phosphor-react-native/src/icons/SmileyAngry';
import { type ReactNode, useState } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import * as v from 'valibot';

import { useAccount } from '@/account/Account';
import type { ReportReason } from '@/api/generated';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FormTextField } from '@/components/FormTextField';
import { InlineError } from '@/components/InlineError';
import { SegmentedControl } from '@/components/SegmentedControl';
import { RadioRow } from '@/components/SettingsRow';
import { noteSchema } from '@/features/moderation/noteSchema';
import { UnformattedText } from '@/features/moderation/UnformattedText';
import { useUser } from '@/features/users/userQueries';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useSheetDiscardConfirmation } from '@/hooks/useSheetDiscardConfirmation';

import type { ReportSubject } from './openReportSheet';
import { AttachmentNames, ReportedContent } from './ReportedContent';
import { enqueueReport } from './reportOutbox';

const REASONS: ReportReason[] = ['spam', 'harassment', 'illegal_content', 'other'];
const REASON_ICONS = {
  spam: MegaphoneIcon,
  harassment: SmileyAngryIcon,
  illegal_content: ScalesIcon,
  other: DotsThreeIcon,
};

const reportSchema = v.object({
  reason: v.picklist(REASONS, () => t('reports.reasonRequired')),
  note: noteSchema,
});

type ReportFormProps = { subject: ReportSubject; isAboutOwner?: boolean; onSent: () => void };

export function ReportForm({ subject, isAboutOwner = false, onSent }: ReportFormProps): ReactNode {
  const account = useAccount();
  const { userId, communityId, message } = subject;
  const user = useUser(userId);
  // The default for the owner is the server admin, because there may be no other moderator.
  const [isForServerAdmin, setIsForServerAdmin] = useState(isAboutOwner || !communityId);
  const moderatorsKey = isAboutOwner ? 'otherModerators' : 'moderators';
  const form = useForm({
    resolver: valibotResolver(reportSchema),
    mode: 'onChange',
    defaultValues: { note: '' },
  });
  const note = useWatch({ control: form.control, name: 'note' });
  useSheetDiscardConfirmation(note.trim() !== '');
  const { submit, isSubmitting } = useFormSubmit(form, async (values) => {
    enqueueReport(account, {
      ...values,
      targetUserId: userId,
      messageId: message?.id,
      communityId,
      isForServerAdmin,
    });
    // The sheet stays on screen while it closes, and must not submit the same report again.
    form.reset();
    onSent();
  });

  return (
    <>
      {message && (
        <ReportedContent user={user}>
          <UnformattedText body={message.body} numberOfLines={2} />
          <AttachmentNames names={message.attachments.map(({ name }) => name)} />
        </ReportedContent>
      )}
      <Controller
        control={form.control}
        name="reason"
        render={({ field, fieldState }) => (
          <>
            <Card>
              {REASONS.map((reason) => (
                <RadioRow
                  key={reason}
                  icon={REASON_ICONS[reason]}
                  title={t(`reports.reasons.${reason}`)}
                  isSelected={field.value === reason}
                  onSelect={() => field.onChange(reason)}
                />
              ))}
            </Card>
            <InlineError message={fieldState.error?.message} />
          </>
        )}
      />
      {isAboutOwner && (
        <SegmentedControl
          label={t('reports.recipientLabel')}
          options={[
            { value: true, label: t('reports.recipients.serverAdmin') },
            { value: false, label: t('reports.recipients.moderators') },
          ]}
          value={isForServerAdmin}
          onChange={setIsForServerAdmin}
        />
      )}
      <FormTextField
        control={form.control}
        name="note"
        label={t('reports.noteLabel')}
        placeholder={t('reports.notePlaceholder')}
        hint={t(`reports.recipientHints.${isForServerAdmin ? 'serverAdmin' : moderatorsKey}`, {
          name: user?.displayName ?? t('common.unknownUser'),
        })}
        multiline
      />
      <Button
        label={t('reports.send')}
        variant="danger"
        isLoading={isSubmitting}
        onPress={submit}
      />
    </>
  );
}
