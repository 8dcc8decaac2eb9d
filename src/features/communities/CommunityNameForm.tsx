import { t } from 'i18next';
import type { ReactNode } from 'react';

import { SingleFieldForm } from '@/components/SingleFieldForm';
import { createTextSchema } from '@/lib/createTextSchema';

const nameSchema = createTextSchema(2, 100, () => t('communities.nameLength'));

type CommunityNameFormProps = {
  initialName?: string;
  hint?: string;
  submitLabel: string;
  onSubmit: (values: { name: string }) => Promise<unknown>;
};

export function CommunityNameForm({
  initialName = '',
  hint,
  submitLabel,
  onSubmit,
}: CommunityNameFormProps): ReactNode {
  return (
    <SingleFieldForm
      schema={nameSchema}
      initialValue={initialName}
      label={t('communities.nameLabel')}
      placeholder={t('communities.namePlaceholder')}
      hint={hint}
      autoCapitalize="words"
      submitLabel={submitLabel}
      onSubmit={(name) => onSubmit({ name })}
    />
  );
}
