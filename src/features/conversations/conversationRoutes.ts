import type { Href } from 'expo-router';

/** With `sequenceNumber`, the chat opens at that message and highlights it. */
export function getConversationHref(conversationId: string, sequenceNumber?: number): Href {
  return {
    pathname: '/conversations/[conversationId]',
    params: { conversationId, ...(sequenceNumber && { sequenceNumber }) },
  };
}
