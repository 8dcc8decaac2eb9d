import { createTestAccount, mockApiMethod } from '@test/createTestAccount';
import { buildMessage, buildWindow } from '@test/factories';
import { renderChat } from '@test/renderChat';
import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit/math';
import { Profiler } from 'react';
import { Linking } from 'react-native';

import { receiveMessage } from '@/features/messages/messageEvents';

import type { ChatRow } from './list/chatRows';
import { DmMessage } from './message/BubbleMessage';

jest.mock('expo-router', () => ({ useIsFocused: () => true }));
jest.useFakeTimers();

const TEN_MESSAGES = range(1, 11).map((sequenceNumber) => buildMessage(sequenceNumber));

/** Shows `messages`, and records the ids of the rows that render from then on. */
async function renderChatView(messages = TEN_MESSAGES) {
  const account = await createTestAccount();
  mockApiMethod(account, 'listMessages', () => ({ ...buildWindow(messages), authors: [] }));

  const renderedIds = new Set<string>();
  const MessageLayout = ({ row }: { row: ChatRow }) => (
    <Profiler id={row.message.id} onRender={(id) => renderedIds.add(id)}>
      <DmMessage row={row} />
    </Profiler>
  );
  const suggestMentions = jest.fn(async () => []);
  await renderChat(account, { MessageLayout, suggestMentions });
  renderedIds.clear();
  return { account, renderedIds, suggestMentions };
}

function selectScreenReaderAction(actionName: string) {
  return fireEventAsync(screen.getByHintText(/^From /), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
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

test.each([
  ['onChangeText', 'onSelectionChange'],
  ['onSelectionChange', 'onChangeText'],
] as const)('a deletion updates the mention query when %s precedes %s', async (first, second) => {
  const { suggestMentions } = await renderChatView();
  await fireEventAsync.changeText(screen.getByLabelText('Message Bob'), '@bobb');
  const { props } = screen.getByLabelText('Message Bob');
  const events = {
    onChangeText: '@bob',
    onSelectionChange: { nativeEvent: { selection: { start: 4, end: 4 } } },
  };

  // A phone delivers both events before React renders.
  await act(async () => {
    props[first](events[first]);
    props[second](events[second]);
  });

  expect(suggestMentions).toHaveBeenLastCalledWith({ trigger: '@', text: 'bob', startIndex: 0 });
});

test('a screen reader can reply to a message', async () => {
  await renderChatView([buildMessage(1)]);

  await selectScreenReaderAction('Reply');

  expect(screen.getByRole('button', { name: 'Cancel reply' })).toBeOnTheScreen();
});

test('a screen reader can open a link in a message', async () => {
  jest.mocked(Linking.openURL).mockResolvedValue(undefined);
  await renderChatView([buildMessage(1, { body: 'See **https://example.org/map**' })]);

  await selectScreenReaderAction('Open https://example.org/map');

  expect(Linking.openURL).toHaveBeenCalledWith('https://example.org/map');
});
