import { without } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import type { Community } from '@/api/generated';
import { Sheet, type SheetControlProps } from '@/components/Sheet';
import { SingleFieldForm } from '@/components/SingleFieldForm';
import { createTextSchema } from '@/lib/createTextSchema';

import { findCategory, listCategories } from '../channelCategories';
import { useRenameCategoryMutation } from '../channelMutations';

type RenameCategorySheetProps = SheetControlProps & { community: Community; name: string };

export function RenameCategorySheet({
  community,
  name,
  isOpen,
  onClose,
}: RenameCategorySheetProps): ReactNode {
  const { t } = useTranslation();
  const renameMutation = useRenameCategoryMutation(community.id);
  const otherCategories = without(listCategories(community.channels), name);
  const nameSchema = v.pipe(
    createTextSchema(1, 50, () => t('channels.nameLength')),
    v.check((newName) => !findCategory(otherCategories, newName), t('channels.categoryTaken')),
  );
  return (
    <Sheet title={t('channels.renameCategoryTitle')} isOpen={isOpen} onClose={onClose}>
      <SingleFieldForm
        key={name}
        schema={nameSchema}
        initialValue={name}
        label={t('channels.nameLabel')}
        onSubmit={(newName) =>
          renameMutation.mutateAsync({ name, newName }, { onSuccess: onClose })
        }
      />
    </Sheet>
  );
}
