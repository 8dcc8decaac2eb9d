import { tapButton, tapTab } from './support/actions';
import { getMessageRow } from './support/chat';
import { createCommunity } from './support/communities';
import { expect, test } from './support/fixtures';
import { getResultRows } from './support/search';
import { createDm, createFriendship, sendMessage } from './support/users';

test('a reply appears while the tab is open', async ({ openApp }) => {
  const { alice, bob, dmId } = await createDm();
  const question = await sendMessage(bob, dmId, 'Saturday?');
  const page = await openApp(bob);
  await tapTab(page, 'Activity');
  await expect(page.getByText("You're all caught up")).toBeVisible();

  await sendMessage(alice, dmId, { body: 'Count me in', replyToId: question.id });

  await expect(getResultRows(page, 'Alice replied to you')).toContainText('Count me in');
});

test('opening a mention shows its message and clears the badge', async ({ openApp }) => {
  const { alice, bob, generalId } = await createCommunity();
  await sendMessage(alice, generalId, `<@${bob.id}> your turn`);
  const page = await openApp(bob);
  const tab = page.getByRole('tab', { name: 'Activity' });
  await expect(tab).toContainText('1');
  await tab.tap();

  await getResultRows(page, 'Alice mentioned you').tap();

  await expect(getMessageRow(page, 'your turn')).toBeInViewport();
  await tapButton(page, 'Back');
  await expect(tab).toHaveText('Activity');
});

test('marking all as read clears the badge', async ({ openApp }) => {
  const { alice, bob, generalId } = await createCommunity();
  await sendMessage(alice, generalId, `<@${bob.id}> your turn`);
  const page = await openApp(bob);
  await tapTab(page, 'Activity');

  await tapButton(page, 'Mark all as read');

  await expect(page.getByRole('tab', { name: 'Activity' })).toHaveText('Activity');
});

test('marking all as read leaves a chat without activity unread', async ({ openApp }) => {
  const { alice, bob, generalId } = await createCommunity();
  await createFriendship(alice, bob);
  const { data: dm } = await alice.api.openDm({ body: { userId: bob.id } });
  await sendMessage(alice, dm.id, 'Saturday?');
  await sendMessage(alice, generalId, `<@${bob.id}> your turn`);
  const page = await openApp(bob);
  await tapTab(page, 'Activity');

  await tapButton(page, 'Mark all as read');

  await expect
    .poll(async () =>
      (await bob.api.getSyncState()).data.scopes.filter((state) => state.unreadCount),
    )
    .toMatchObject([{ scopeId: dm.id }]);
});

test('leaving a community removes its mentions', async ({ openApp }) => {
  const { alice, bob, communityId, generalId } = await createCommunity();
  await sendMessage(alice, generalId, `<@${bob.id}> your turn`);
  const page = await openApp(bob);
  await tapTab(page, 'Activity');
  await expect(getResultRows(page, 'your turn')).toBeVisible();

  await bob.api.leaveCommunity({ path: { communityId } });

  await expect(page.getByText("You're all caught up")).toBeVisible();
});
