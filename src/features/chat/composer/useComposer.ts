import { useState } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '@/account/Account';
import type { Attachment } from '@/api/generated';
import { EMPTY_DRAFT, updateDraft, useDraft } from '@/features/messages/drafts';
import { type ComposerText, encodeMentions } from '@/features/messages/mentions';
import { enqueueMessageChange } from '@/features/messages/messageChanges';
import { enqueueMessage, MAX_MESSAGE_LENGTH } from '@/features/messages/outbox';
import { createTypingReporter } from '@/features/messages/typing';
import { countCharacters } from '@/lib/text';

import { useChat } from '../ChatContext';
import { hasUnsavedText } from './messageEdit';

type ComposerState = {
  content: ComposerText;
  characterCount: number;
  isEditing: boolean;
  /** The id of the message that is being edited or replied to. */
  targetId: string | undefined;
  isEmpty: boolean;
  canSubmit: boolean;
  updateContent: (changes: Partial<ComposerText>) => void;
  submit: () => void;
  sendVoiceMessage: (recording: Attachment) => void;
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
  const isEmpty = body === '' && (edit !== null || draft.attachments.length === 0);

  function updateContent(changes: Partial<ComposerText>): void {
    if (edit) {
      store.setState({ edit: { ...edit, ...changes } });
    } else {
      updateDraft(account, scope.id, changes);
      if (changes.text) reportTyping();
    }
  }

  function sendDraft(draftBody: string, attachments: Attachment[]): void {
    enqueueMessage(account, {
      scopeId: scope.id,
      body: draftBody,
      replyTo: draft.replyTo,
      attachments,
    });
    updateDraft(account, scope.id, EMPTY_DRAFT);
    store.setState({ scrollRequest: { target: 'latest' } });
  }

  function submit(): void {
    if (edit) {
      if (hasUnsavedText(edit))
        enqueueMessageChange(account, edit.message.id, { type: 'edit', body });
      store.setState({ edit: null });
    } else {
      sendDraft(body, draft.attachments);
    }
  }

  return {
    content,
    characterCount,
    isEditing: edit !== null,
    targetId: edit?.message.id ?? draft.replyTo?.id,
    isEmpty,
    canSubmit: !isEmpty && characterCount <= MAX_MESSAGE_LENGTH,
    updateContent,
    submit,
    sendVoiceMessage: (recording) => sendDraft('', [...draft.attachments, recording]),
  };
}
