import { valibotResolver } from '@hookform/resolvers/valibot';
import { t } from 'i18next';
import type { UseFormReturn } from 'react-hook-form';
import * as v from 'valibot';

import type { Channel, CreateChannelRequest } from '@/api/generated';
import { useEditorForm } from '@/features/communities/settings/useEditorForm';
import { createTextSchema } from '@/lib/createTextSchema';

import { findCategory, listCategories } from '../channelCategories';

const channelSchema = v.object({
  kind: v.picklist(['text', 'voice']),
  name: createTextSchema(1, 50, () => t('channels.nameLength')),
  topic: createTextSchema(0, 250, () => t('channels.topicTooLong')),
  category: createTextSchema(0, 50, () => t('channels.categoryTooLong')),
  slowModeSeconds: v.number(),
  isPrivate: v.boolean(),
});

export type ChannelValues = v.InferOutput<typeof channelSchema>;

export function useChannelForm(channel?: Channel): UseFormReturn<ChannelValues> {
  return useEditorForm<ChannelValues>(valibotResolver(channelSchema), {
    kind: channel?.kind ?? 'text',
    name: channel?.name ?? '',
    topic: channel?.topic ?? '',
    category: channel?.category ?? '',
    slowModeSeconds: channel?.slowModeSeconds ?? 0,
    isPrivate: channel?.isPrivate ?? false,
  });
}

export function buildChannelRequest(
  values: ChannelValues,
  channels: Channel[],
): CreateChannelRequest {
  const existingCategory = findCategory(listCategories(channels), values.category);
  return { ...values, category: existingCategory ?? (values.category || null) };
}
