import { createTestAccount } from '@test/createTestAccount';
import { BOB_ID } from '@test/factories';
import { buildDmNotification } from '@test/notificationFactories';

import type { NotifiedMessage } from '@/api/generated';

import { formatNotification } from './formatNotification';

async function formatMessage(message: Partial<NotifiedMessage>, hidesText = false) {
  const options = { hidesText, showsServerName: false };
  return formatNotification(await createTestAccount(), buildDmNotification(message), options);
}

test.each<[Partial<NotifiedMessage>, string]>([
  [{ body: `**Ask** <@${BOB_ID}>` }, 'Ask @Bob'],
  [{ body: '', attachmentKind: 'image' }, 'Photo'],
  [{ body: '', missedCallKind: 'voice' }, 'Missed voice call'],
])('%j is shown as "%s"', async (message, expectedBody) => {
  expect((await formatMessage(message)).body).toBe(expectedBody);
});

test('hidden text is in no field of the notification', async () => {
  const notification = await formatMessage({ body: 'Secret' }, true);

  expect(JSON.stringify(notification)).not.toContain('Secret');
});
