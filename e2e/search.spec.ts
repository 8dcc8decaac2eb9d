import { tapButton, tapDialogButton } from './support/actions';
import { getComposer, getMessageRow } from './support/chat';
import { addMember, createCommunity, getChannelRow, getRailItem } from './support/communities';
import { expect, test } from './support/fixtures';
import { getResultRows, startSearch } from './support/search';
import { createDm, createUser, sendMessage, sendMessages } from './support/users';

test.describe('search', { tag: '@search' }, () => {
  test('returns nothing that the user may not read', async ({ openApp }) => {
    const community = await createCommunity();
    const { alice, bob, communityId, generalId } = community;
    const carol = await createUser('Carol');
    await addMember(community, carol);
    const { data: staff } = await alice.api.createChannel({
      path: { communityId },
      body: { name: 'staff', kind: 'text', isPrivate: true },
    });
    await sendMessage(alice, staff.id, 'Budget in a private channel');
    await sendMessage(carol, generalId, 'Budget from a blocked member');
    await sendMessage(alice, generalId, 'Budget for everyone');
    const deleted = await sendMessage(alice, generalId, 'Budget draft');
    await alice.api.deleteMessage({ path: { messageId: deleted.id } });
    await bob.api.blockUser({ path: { userId: carol.id } });
    const page = await openApp(bob);

    await getRailItem(page).tap();
    await startSearch(page, 'budg');

    await expect(getResultRows(page, 'Budget')).toHaveText([/Budget for everyone/]);
  });

  test('a result opens its message, far back in the history', async ({ openApp }) => {
    const { alice, bob, dmId } = await createDm();
    const laterBodies = Array.from({ length: 80 }, (_, index) => `Later ${index}`);
    await sendMessages(alice, dmId, ['Meet at the Café', ...laterBodies]);
    const page = await openApp(bob);
    await startSearch(page, 'cafe');

    await getResultRows(page, 'Meet at the Café').tap();

    await expect(getMessageRow(page, 'Meet at the Café')).toBeInViewport();
  });

  test('a result disappears when its message is deleted', async ({ openApp }) => {
    const { alice, bob, dmId } = await createDm();
    const message = await sendMessage(alice, dmId, 'The door code');
    const page = await openApp(bob);
    await startSearch(page, 'door');
    await expect(getResultRows(page, 'The door code')).toBeVisible();

    await alice.api.deleteMessage({ path: { messageId: message.id } });

    await expect(page.getByText('No messages found')).toBeVisible();
  });

  test('the author filter narrows the results', async ({ openApp }) => {
    const { alice, bob, dmId } = await createDm();
    await sendMessage(alice, dmId, 'Green tent');
    await sendMessage(bob, dmId, 'Orange tent');
    const page = await openApp(bob);
    await startSearch(page, 'tent');

    await page.getByRole('checkbox', { name: 'From' }).tap();
    await tapDialogButton(page, /Alice/);

    await expect(getResultRows(page, 'tent')).toHaveText([/Green tent/]);
  });

  test('finds a person and opens their DM', async ({ openApp }) => {
    const page = await openApp((await createDm()).bob);
    await startSearch(page, 'ali');

    await tapButton(page, /Alice/);

    await expect(getComposer(page)).toHaveAccessibleName('Message Alice');
  });

  test('finds a channel and opens it', async ({ openApp }) => {
    const page = await openApp((await createCommunity()).bob);
    await getRailItem(page).tap();
    await startSearch(page, '#gen');

    await getChannelRow(page, 'general').tap();

    await expect(getComposer(page)).toHaveAccessibleName('Message #general');
  });
});
