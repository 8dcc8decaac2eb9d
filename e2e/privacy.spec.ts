import { goOffline, goOnline, tapButton, tapDialogButton, tapTab } from './support/actions';
import { getMessageRows, openConversation } from './support/chat';
import { expect, test } from './support/fixtures';
import { blockFromProfile, getDmPrivacyOption, openPrivacySettings } from './support/profiles';
import { createDm, sendMessages } from './support/users';

test('a block made offline hides cached messages and is sent on reconnect', async ({ openApp }) => {
  const { alice, bob, dmId } = await createDm();
  await sendMessages(alice, dmId, ['Hello']);
  await sendMessages(bob, dmId, ['Rude']);
  const page = await openApp(alice);
  await openConversation(page, 'Bob');
  await goOffline(page);

  await tapButton(page, /^Bob @/);
  await tapButton(page.getByRole('complementary'), /^Bob @/);
  await blockFromProfile(page);
  await page.reload();
  await expect(getMessageRows(page)).toHaveText([/Hello/]);
  await goOnline(page);

  await expect.poll(async () => (await alice.api.listBlockedUsers()).data.items).toHaveLength(1);
});

test('a privacy change made offline is pending until the app reconnects', async ({ openApp }) => {
  const { alice } = await createDm();
  const page = await openApp(alice);
  await openPrivacySettings(page);
  await expect(getDmPrivacyOption(page, 'Nobody')).toBeVisible();
  await goOffline(page);

  await getDmPrivacyOption(page, 'Nobody').tap();
  await expect(getDmPrivacyOption(page, 'Nobody')).toBeChecked();
  await expect(page.getByRole('status')).toHaveText("Your changes apply when you're back online");
  await goOnline(page);

  await expect.poll(async () => (await alice.api.getPrivacySettings()).data.dmFrom).toBe('nobody');
});

test('unblocking from the Blocked tab restores the history', async ({ openApp }) => {
  const { alice, bob, dmId } = await createDm();
  await sendMessages(bob, dmId, ['Sorry']);
  await alice.api.blockUser({ path: { userId: bob.id } });
  const page = await openApp(alice);
  await openConversation(page, 'Bob');
  await expect(page.getByText('You blocked this person.')).toBeVisible();
  await tapButton(page, 'Back');

  await tapTab(page, 'Friends');
  await tapTab(page, 'Blocked');
  await tapButton(page, 'Unblock Bob');
  await tapDialogButton(page, 'Unblock');

  await expect(page.getByText("You haven't blocked anyone")).toBeVisible();
  await tapTab(page, 'Home');
  await openConversation(page, 'Bob');
  await expect(getMessageRows(page)).toHaveText([/Sorry/]);
});
