import { goOffline, tapButton } from '../support/actions';
import {
  getComposer,
  openConversation,
  openMessageMenu,
  selectMessageAction,
  sendFromComposer,
} from '../support/chat';
import { createDm, createUser, sendMessages } from '../support/users';
import {
  captureDialog,
  captureMovingScreen,
  captureQueryStates,
  captureScreen,
  captureSheet,
  captureWithText,
  expect,
  restartWithoutCache,
  test,
} from './support';

test('direct message', async ({ signInAs }) => {
  const page = await signInAs();
  await openConversation(page, /^(Online )?Maya/);
  await captureScreen(page, 'chat-dm');
  await goOffline(page);
  await sendFromComposer(page, "I'll drive");
  await selectMessageAction(page, 'Found the perfect campsite', 'Reply');
  await getComposer(page).fill('How many nights?');
  await captureScreen(page, 'chat-dm-offline');
});

test('typing indicator', async ({ signInAs, openApp }) => {
  const { alice, bob, dmId } = await createDm();
  await sendMessages(bob, dmId, ['Lunch this week?']);
  await sendMessages(alice, dmId, ['Does Thursday work for you?']);
  const [alicePage, bobPage] = await Promise.all([signInAs(alice), openApp(bob)]);
  await openConversation(alicePage, 'Bob');
  await openConversation(bobPage, 'Alice');
  await getComposer(bobPage).fill('It does');
  await expect(alicePage.getByText(/^Bob.* is typing…/)).toBeVisible();
  await captureMovingScreen(alicePage, 'chat-typing');
});

test('message actions', async ({ signInAs }) => {
  const page = await signInAs();
  await openConversation(page, /^(Online )?Priya/);
  await openMessageMenu(page, 'Thanks, that fixed it!');
  await captureScreen(page, 'chat-menu');
  await page.getByRole('menuitem', { name: 'React', exact: true }).tap();
  await captureScreen(page, 'chat-emoji-picker');
  await page.reload();
  await selectMessageAction(page, '212 GB', 'View reactions');
  await captureScreen(page, 'chat-reactions');
  await captureQueryStates(page, 'chat', /v1\/scopes\/\w+\/messages/, () =>
    restartWithoutCache(page),
  );
});

test('formatted messages and dialogs', async ({ signInAs }) => {
  const { alice, bob, dmId } = await createDm();
  await sendMessages(bob, dmId, [
    'مرحبا! متى نلتقي لمناقشة الكتاب هذا الأسبوع؟',
    '> Not all who wander are lost\nIt is on [the reading list](https://example.org/books)',
  ]);
  await sendMessages(alice, dmId, ['Thursday works for me']);
  const page = await signInAs(alice);
  await openConversation(page, 'Bob');
  await page.getByText('the reading list', { exact: true }).tap();
  await captureDialog(page, 'chat-link-dialog');
  await selectMessageAction(page, 'Thursday works', 'Delete');
  await captureDialog(page, 'chat-delete-dialog');
  await selectMessageAction(page, 'Thursday works', 'Edit');
  await captureScreen(page, 'chat-editing');
  await tapButton(page, 'Details');
  await captureScreen(page, 'chat-drawer');
});

test('refused and oversized messages', async ({ signInAs }) => {
  const [robin, stranger] = await Promise.all([createUser('Robin'), createUser('Alex')]);
  const { data: dm } = await robin.api.openDm({ body: { userId: stranger.id } });
  const page = await signInAs(robin);
  await page.goto(`/conversations/${dm.id}`);
  await sendFromComposer(page, 'Hi, we met at the market');
  await expect(page.getByText('Not sent')).toBeVisible();
  await getComposer(page).fill('A very long story. '.repeat(220));
  await captureScreen(page, 'chat-refused');
  await tapButton(page, 'Delete');
  await captureDialog(page, 'chat-discard-dialog');
  await captureQueryStates(page, 'conversation', /v1\/conversations/, () =>
    restartWithoutCache(page),
  );
});

test('group', async ({ signInAs }) => {
  const page = await signInAs();
  await openConversation(page, 'Friday dinner');
  await captureScreen(page, 'group');
  await getComposer(page).pressSequentially('Thanks @');
  await captureScreen(page, 'group-mentions');
  await tapButton(page, 'Details');
  await captureScreen(page, 'group-drawer');
  await tapButton(page, 'Rename group');
  await captureSheet(page, 'group-rename-sheet');
  await tapButton(page, 'Leave group');
  await captureDialog(page, 'group-leave-dialog');
  await tapButton(page, 'Add friends');
  await captureScreen(page, 'group-add-members');
});

test('new conversation', async ({ signInAs }) => {
  const page = await signInAs();
  await tapButton(page, 'New message');
  await captureScreen(page, 'new-message');
  await tapButton(page, 'New group');
  await page.getByRole('checkbox', { name: 'Jonas' }).tap();
  await page.getByRole('checkbox', { name: 'Maya' }).tap();
  await captureScreen(page, 'new-group');
  await page.getByRole('searchbox').fill('zz');
  await captureWithText(page, 'No matches', 'new-group-no-matches');
  await captureQueryStates(page, 'new-message', /v1\/friendships/, () =>
    restartWithoutCache(page, '/conversations/new'),
  );
});
