import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { TicketIcon } from 'phosphor-react-native/src/icons/Ticket';
import type { ReactNode } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import type { RegistrationMode } from '@/api/generated';
import { Card } from '@/components/Card';
import { FormTextField } from '@/components/FormTextField';
import { Icon } from '@/components/Icon';
import { SettingsRow } from '@/components/SettingsRow';
import type { TextFieldProps } from '@/components/TextField';

import { type NewcomerValues, usernameSchema } from './authSchemas';
import { getNextFieldProps, USERNAME_INPUT_PROPS } from './inputProps';

type NewcomerFieldsProps = {
  registrationMode: RegistrationMode;
  /** What the return key does in the last field. */
  returnKeyProps: Partial<TextFieldProps>;
};

/** The fields of `newcomerSchema`, for the form of the enclosing `FormProvider`. */
export function NewcomerFields({
  registrationMode,
  returnKeyProps,
}: NewcomerFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { control, setFocus } = useFormContext<NewcomerValues>();
  const username = useWatch({ control, name: 'username' });
  const { errors, defaultValues } = useFormState({ control });
  const isUsernameValid = v.is(usernameSchema, username) && !errors.username;

  return (
    <>
      {registrationMode !== 'open' && (
        <>
          {!defaultValues?.inviteCode && (
            <Card>
              <SettingsRow
                icon={TicketIcon}
                title={t(`auth.registrationModes.${registrationMode}.title`)}
                description={t(`auth.registrationModes.${registrationMode}.description`)}
              />
            </Card>
          )}
          <FormTextField
            control={control}
            name="inviteCode"
            label={t('auth.inviteCode')}
            autoComplete="off"
            autoCapitalize="none"
            autoCorrect={false}
            {...getNextFieldProps(() => setFocus('displayName'))}
          />
        </>
      )}
      <FormTextField
        control={control}
        name="displayName"
        label={t('auth.displayName')}
        autoComplete="name"
        autoCapitalize="words"
        {...getNextFieldProps(() => setFocus('username'))}
      />
      <FormTextField
        control={control}
        name="username"
        label={t('auth.username')}
        hint={t('auth.usernameHint')}
        trailing={
          isUsernameValid && <Icon icon={CheckCircleIcon} color="successText" weight="fill" />
        }
        {...USERNAME_INPUT_PROPS}
        {...returnKeyProps}
      />
    </>
  );
}
