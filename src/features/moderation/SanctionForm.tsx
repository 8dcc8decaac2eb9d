import { valibotResolver } from '@hookform/resolvers/valibot';
import type { ReactNode } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import * as v from 'valibot';

import { Button } from '@/components/Button';
import { FormTextField } from '@/components/FormTextField';
import { InlineError } from '@/components/InlineError';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SheetDescription } from '@/components/Sheet';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useSheetDiscardConfirmation } from '@/hooks/useSheetDiscardConfirmation';
import { spacing } from '@/theme/metrics';

import type { Sanction, SanctionOptions } from './moderationQueries';
import { noteSchema } from './noteSchema';

const TIMEOUT_MINUTES = [
  ['fiveMinutes', 5],
  ['oneHour', 60],
  ['oneDay', 24 * 60],
  ['sevenDays', 7 * 24 * 60],
] as const;
const PURGE_HOURS = [
  ['none', 0],
  ['oneHour', 1],
  ['oneDay', 24],
  ['sevenDays', 7 * 24],
] as const;
const DURATION_FIELDS = {
  timeout: { name: 'timeoutMinutes', labelKey: 'durationLabel', options: TIMEOUT_MINUTES },
  kick: null,
  ban: { name: 'purgeHours', labelKey: 'purgeLabel', options: PURGE_HOURS },
} as const;

const sanctionSchema = v.object({
  reason: noteSchema,
  timeoutMinutes: v.number(),
  purgeHours: v.number(),
});

type SanctionFormProps = {
  sanction: Sanction;
  onSubmit: (options: SanctionOptions) => Promise<unknown>;
  onCancel: () => void;
  /** Further controls, above the buttons. */
  children?: ReactNode;
};

/** The confirmation of a sanction, with its options. The enclosing sheet names the member. */
export function SanctionForm({
  sanction,
  onSubmit,
  onCancel,
  children,
}: SanctionFormProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm({
    resolver: valibotResolver(sanctionSchema),
    defaultValues: { reason: '', timeoutMinutes: 60, purgeHours: 0 },
  });
  const reason = useWatch({ control: form.control, name: 'reason' });
  useSheetDiscardConfirmation(reason.trim() !== '');
  const { submit, isSubmitting, formError } = useFormSubmit(form, onSubmit);
  const durationField = DURATION_FIELDS[sanction];
  return (
    <>
      <SheetDescription>{t(`moderation.sanctions.${sanction}.description`)}</SheetDescription>
      {durationField && (
        <Controller
          control={form.control}
          name={durationField.name}
          render={({ field }) => (
            <SegmentedControl
              label={t(`moderation.${durationField.labelKey}`)}
              options={durationField.options.map(([key, value]) => ({
                value,
                label: t(`moderation.durations.${key}`),
              }))}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      )}
      <FormTextField
        control={form.control}
        name="reason"
        label={t('moderation.reasonLabel')}
        hint={t('moderation.reasonHint')}
        returnKeyType="done"
      />
      {children}
      <InlineError message={formError} />
      <View style={styles.buttons}>
        <Button
          label={t('common.cancel')}
          variant="neutral"
          onPress={onCancel}
          style={styles.button}
        />
        <Button
          label={t(`moderation.sanctions.${sanction}.action`)}
          variant="danger"
          isLoading={isSubmitting}
          onPress={submit}
          style={styles.button}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
