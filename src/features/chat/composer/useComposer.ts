import { useState } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '@/account/Account';
import { EMPTY_DRAFT, updateDraft, useDraft } from '@/features/messages/drafts';
import { type ComposerText, encodeMentions } from '@/features/messages/mentions';
import { enqueueMessageChange } from '@/features/messages/messageChanges';
import { enqueueMessage, MAX_MESSAGE_LENGTH } from '@/features/messages/outbox';
import { createTypingReporter } from '@/features/messages/typing';
import { countCharacters } from '@/lib/text';

import { useChat } from '../ChatContext';

type ComposerState = {
  content: ComposerText;
  characterCount: number;
  isEditing: boolean;
  /** The id of the message that is being edited or replied to. */
  targetId: string | undefined;
  canSubmit: boolean;
  updateContent: (changes: Partial<ComposerText>) => void;
  submit: () => void;
};

/** The composer edits the scope's draft or, leaving that draft as it is, a sent message. */
export function useComposer(): ComposerState {
  const account = useAccount();
  const { scope, store } = useChat();
  const draft = useDraft(scope.id);
  const edit = useStore(store, (state) => state.edit);
  const [reportTyping] = useState(() => createTypingReporter(account, scope.id));

  const content = edit ?? draft;
  const body = encodeMentions(content).trim();
  const characterCount = countCharacters(body);

  function updateContent(changes: Partial<ComposerText>): void {
    if (edit) {
      store.setState({ edit: { ...edit, ...changes } });
    } else {
      updateDraft(account, scope.id, changes);
      if (changes.text) reportTyping();
    }
  }

  function submit(): void {
    if (edit) {
      const { message } = edit;
      if (body !== message.body) enqueueMessageChange(account, message.id, { type: 'edit', body });
      store.setState({ edit: null });
    } else {
      enqueueMessage(account, { scopeId: scope.id, body, replyTo: draft.replyTo });
      updateDraft(account, scope.id, EMPTY_DRAFT);
      store.setState({ scrollRequest: { target: 'latest' } });
    }
  }

  return {
    content,
    characterCount,
    isEditing: edit !== null,
    targetId: edit?.message.id ?? draft.replyTo?.id,
    canSubmit: characterCount > 0 && characterCount <= MAX_MESSAGE_LENGTH,
    updateContent,
    submit,
  };
}
