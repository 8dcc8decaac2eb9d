import { fireEventAsync, screen } from '@testing-library/react-native';

import type { Account } from '@/account/Account';
import type { ChatScope } from '@/features/chat/ChatScope';
import { ChatView } from '@/features/chat/ChatView';
import { createConversationChatScope } from '@/features/conversations/conversationChatScope';

import { buildDm } from './factories';
import { renderWithAccount } from './renderWithAccount';

/** Shows the DM with Bob. The test file must mock expo-router's `useIsFocused`. */
export async function renderChat(account: Account, overrides?: Partial<ChatScope>): Promise<void> {
  const scope = { ...createConversationChatScope(account, buildDm()), ...overrides };
  await renderWithAccount(account, <ChatView scope={scope} targetSequenceNumber={null} />);
  // gifted-chat renders nothing until it has been laid out.
  await fireEventAsync(screen.getByTestId('GC_WRAPPER'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 700 } },
  });
}
