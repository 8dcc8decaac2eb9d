import type { Message } from '@/api/generated';
import { type ComposerText, encodeMentions } from '@/features/messages/mentions';

/** The text in the composer while it edits `message`. Unlike a draft, it is not stored. */
export type MessageEdit = ComposerText & { message: Message };

export function hasUnsavedText(edit: MessageEdit | null): boolean {
  return edit !== null && encodeMentions(edit).trim() !== edit.message.body;
}
