import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { type ReactNode, useEffect } from 'react';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Screen, ScreenScrollView } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { navigateBack } from '@/lib/navigation';
import { spacing } from '@/theme/metrics';

type EditorScreenProps<Values extends FieldValues> = {
  title: string;
  form: UseFormReturn<Values>;
  onSave: (values: Values) => Promise<unknown>;
  /** Deleting the edited object navigates away without asking. */
  isDeleting?: boolean;
  children: ReactNode;
};

/** A form with Save in its header. It closes once saved, and asks before discarding changes. */
export function EditorScreen<Values extends FieldValues>({
  title,
  form,
  onSave,
  isDeleting = false,
  children,
}: EditorScreenProps<Values>): ReactNode {
  const { t } = useTranslation();
  const { isDirty, isSubmitSuccessful } = useFormState({ control: form.control });
  const { submit, isSubmitting, formError } = useFormSubmit(form, onSave);

  useDiscardConfirmation(isDirty && !isSubmitting && !isSubmitSuccessful && !isDeleting);
  useEffect(() => {
    if (isSubmitSuccessful) navigateBack();
  }, [isSubmitSuccessful]);

  return (
    <Screen>
      <ScreenHeader
        title={title}
        actions={
          <Button
            label={t('common.save')}
            isCompact
            isLoading={isSubmitting}
            onPress={submit}
            style={styles.saveButton}
          />
        }
      />
      {formError !== undefined && (
        <Banner tone="danger" icon={WarningCircleIcon} message={formError} />
      )}
      <ScreenScrollView>{children}</ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  saveButton: { marginRight: spacing.md },
});
