import type { ReactNode } from 'react';
import { type Control, type FieldValues, useFormState } from 'react-hook-form';

import { Button } from '@/components/Button';
import { InlineError } from '@/components/InlineError';
import { Screen, ScreenScrollView } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Text } from '@/components/Text';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';

type AccountFormScreenProps<Values extends FieldValues> = {
  control: Control<Values>;
  title: string;
  description: string;
  submitLabel: string;
  onSubmit: () => void;
  children: ReactNode;
  secondaryAction?: ReactNode;
};

/** The frame of a short form that leaves its screen when it has been submitted. */
export function AccountFormScreen<Values extends FieldValues>({
  control,
  title,
  description,
  submitLabel,
  onSubmit,
  children,
  secondaryAction,
}: AccountFormScreenProps<Values>): ReactNode {
  const { isDirty, isSubmitting, isSubmitSuccessful, errors } = useFormState({ control });
  useDiscardConfirmation(isDirty && !isSubmitting && !isSubmitSuccessful);
  return (
    <Screen>
      <ScreenHeader title={title} />
      <ScreenScrollView>
        <Text color="textMuted">{description}</Text>
        {children}
        <InlineError message={errors.root?.message} />
        <Button label={submitLabel} isLoading={isSubmitting} onPress={onSubmit} />
        {secondaryAction}
      </ScreenScrollView>
    </Screen>
  );
}
