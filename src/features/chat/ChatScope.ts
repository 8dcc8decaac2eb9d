import type { ComponentType, ReactElement, ReactNode } from 'react';

import type { Mention, MentionQuery } from '@/features/messages/mentions';

import type { ChatRow } from './list/chatRows';

export type MentionSuggestion = {
  mention: Mention;
  /** What the composer inserts, such as "@maya". */
  label: string;
  title: string;
  picture: ReactNode;
};

/** What differs between the chat of a conversation and that of a channel. */
export type ChatScope = {
  id: string;
  placeholder: string;
  /** Replaces the composer when the user may not send. */
  composerDisabledReason: string | null;
  /** Shown above the composer, beside the typing indicator. */
  composerNotice?: ReactNode;
  /** Whether the user may react, and edit their own messages. */
  canParticipate: boolean;
  canAttachFiles: boolean;
  canManageMessages: boolean;
  canPinMessages: boolean;
  /** Shown above the first message. */
  introduction: ReactElement;
  /** Shown while the messages load, in the shape of `MessageLayout`. */
  skeleton: ReactElement;
  MessageLayout: ComponentType<{ row: ChatRow }>;
  suggestMentions: (query: MentionQuery) => Promise<MentionSuggestion[]>;
  /** Returns the label of a mention in a message that is on screen, for editing it. */
  getMentionLabel: (mention: Mention) => string;
};
