import { t } from 'i18next';
import type { ReactNode } from 'react';

import { SingleFieldForm } from '@/components/SingleFieldForm';
import type { ConversationDetails } from '@/features/conversations/conversationDetails';
import { createTextSchema } from '@/lib/createTextSchema';

import { useRenameGroupMutation } from './groupMutations';

const nameSchema = createTextSchema(0, 100, () => t('groups.nameTooLong'));

type RenameGroupFormProps = { group: ConversationDetails; onSaved: () => void };

export function RenameGroupForm({ group, onSaved }: RenameGroupFormProps): ReactNode {
  const renameMutation = useRenameGroupMutation(group.id);
  return (
    <SingleFieldForm
      schema={nameSchema}
      initialValue={group.name ?? ''}
      label={t('groups.nameLabel')}
      hint={t('groups.nameHint')}
      onSubmit={(name) => renameMutation.mutateAsync({ name }, { onSuccess: onSaved })}
    />
  );
}
