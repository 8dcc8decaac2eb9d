import { zodResolver } from '@hookform/resolvers/zod';
import { t } from 'i18next';
import { useForm, type UseFormReturn } from 'react-hook-form';
import * as z from 'zod/mini';

import type { Channel, CreateChannelRequest } from '@/api/generated';
import { hasLengthBetween } from '@/lib/text';

import { listCategories } from '../channelCategories';

const channelSchema = z.object({
  kind: z.enum(['text', 'voice']),
  name: z
    .string()
    .check(z.trim(), z.refine(hasLengthBetween(1, 50), { error: () => t('channels.nameLength') })),
  topic: z
    .string()
    .check(
      z.trim(),
      z.refine(hasLengthBetween(0, 250), { error: () => t('channels.topicTooLong') }),
    ),
  category: z
    .string()
    .check(
      z.trim(),
      z.refine(hasLengthBetween(0, 50), { error: () => t('channels.categoryTooLong') }),
    ),
  slowModeSeconds: z.number(),
  isPrivate: z.boolean(),
});

export type ChannelValues = z.infer<typeof channelSchema>;

/** Fields that the user has not edited follow later changes to `channel`. */
export function useChannelForm(channel?: Channel): UseFormReturn<ChannelValues> {
  return useForm({
    resolver: zodResolver(channelSchema),
    resetOptions: { keepDirtyValues: true, keepDirty: true },
    values: {
      kind: channel?.kind ?? 'text',
      name: channel?.name ?? '',
      topic: channel?.topic ?? '',
      category: channel?.category ?? '',
      slowModeSeconds: channel?.slowModeSeconds ?? 0,
      isPrivate: channel?.isPrivate ?? false,
    },
  });
}

/** Categories are displayed in upper case, so one that differs only in case is the same. */
export function buildChannelRequest(
  values: ChannelValues,
  channels: Channel[],
): CreateChannelRequest {
  const existingCategory = listCategories(channels).find(
    (name) => name.toLowerCase() === values.category.toLowerCase(),
  );
  return { ...values, category: existingCategory ?? (values.category || null) };
}
