import { createTestAccount } from '@test/createTestAccount';
import { ALICE_ID, buildDm, buildMessage } from '@test/factories';
import { renderWithAccount } from '@test/renderWithAccount';
import { screen } from '@testing-library/react-native';

import { Text } from '@/components/Text';
import { enqueueMessageChange } from '@/features/messages/messageChanges';

import { ConversationPreview } from './ConversationPreview';

test('a deletion that is still queued hides the text of the last message', async () => {
  const account = await createTestAccount();
  const message = buildMessage(1, { authorId: ALICE_ID });
  enqueueMessageChange(account, message.id, { type: 'delete' });

  await renderWithAccount(
    account,
    <Text>
      <ConversationPreview conversation={buildDm(message)} />
    </Text>,
  );

  expect(await screen.findByText('You: Message deleted')).toBeOnTheScreen();
});
