import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ConversationScreen } from '@/features/conversations/ConversationScreen';

type Params = { conversationId: string; sequenceNumber?: string };

export default function ConversationRoute(): ReactNode {
  const { conversationId, sequenceNumber } = useLocalSearchParams<Params>();
  return (
    <ConversationScreen
      key={conversationId}
      conversationId={conversationId}
      targetSequenceNumber={Number(sequenceNumber) || null}
    />
  );
}
