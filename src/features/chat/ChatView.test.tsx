import { createTestAccount, mockApiMethod } from '@test/createTestAccount';
import { buildMessage, buildWindow, SCOPE_ID } from '@test/factories';
import { renderWithAccount } from '@test/renderWithAccount';
import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit/math';
import { Profiler } from 'react';

import { createConversationChatScope } from '@/features/conversations/conversationChatScope';
import { receiveMessage } from '@/features/messages/messageEvents';

import { ChatView } from './ChatView';
import type { ChatRow } from './list/chatRows';
import { DmMessage } from './message/BubbleMessage';

jest.mock('expo-router', () => ({ useIsFocused: () => true }));
jest.useFakeTimers();

/** Shows ten messages, and records the ids of the rows that render from then on. */
async function renderChatView() {
  const account = await createTestAccount();
  const messages = range(1, 11).map((sequenceNumber) => buildMessage(sequenceNumber));
  mockApiMethod(account, 'listMessages', () => ({ ...buildWindow(messages), authors: [] }));

  const renderedIds = new Set<string>();
  const MessageLayout = ({ row }: { row: ChatRow }) => (
    <Profiler id={row.message.id} onRender={(id) => renderedIds.add(id)}>
      <DmMessage row={row} />
    </Profiler>
  );
  const dm = { id: SCOPE_ID, kind: 'dm' as const, name: 'Bob', ownerId: null, members: [] };
  const scope = { ...createConversationChatScope(account, dm), MessageLayout };
  await renderWithAccount(account, <ChatView scope={scope} targetSequenceNumber={null} />);
  // gifted-chat renders nothing until it has been laid out.
  await fireEventAsync(screen.getByTestId('GC_WRAPPER'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 700 } },
  });
  renderedIds.clear();
  return { account, renderedIds };
}

test('a new message renders only its own row and its neighbour', async () => {
  const { account, renderedIds } = await renderChatView();

  await act(async () => receiveMessage(account, buildMessage(11)));

  expect(renderedIds).toEqual(new Set(['message-10', 'message-11']));
});

test('typing renders no row', async () => {
  const { renderedIds } = await renderChatView();

  await fireEventAsync.changeText(screen.getByLabelText('Message Bob'), 'Hello');

  expect(screen.getByLabelText('Message Bob')).toHaveDisplayValue('Hello');
  expect(renderedIds).toEqual(new Set());
});

test('a sent message appears before the server has answered', async () => {
  await renderChatView();

  await fireEventAsync.changeText(screen.getByLabelText('Message Bob'), 'Hello');
  await fireEventAsync.press(screen.getByRole('button', { name: 'Send' }));

  expect(screen.getByText('Hello')).toBeOnTheScreen();
  expect(screen.getByText('Sending')).toBeOnTheScreen();
});
