import { signIn, tapButton } from '../support/actions';
import { openConversation } from '../support/chat';
import { type ConfiguredServer, provideConfiguredServer } from '../support/configuredServer';
import { test as base, expect } from '../support/fixtures';
import { createDm, sendMessages } from '../support/users';

const test = base.extend<{ server: ConfiguredServer }>({ server: provideConfiguredServer });

test('a call button explains that the server has no calls', async ({ installApp, server }) => {
  const { alice, bob, dmId } = await createDm();
  await sendMessages(bob, dmId, ['Are you free for a call?']);
  const page = await installApp();
  await server.connectApp(page, { JANUS_URL: '' });
  await signIn(page, alice);
  await openConversation(page, 'Bob');

  await tapButton(page, 'Start voice call');

  await expect(page.getByText("This server doesn't have calls.")).toBeVisible();
});
