import { getButton, signIn, submitSignUpForm, tapButton, tapDialogButton } from './support/actions';
import { createCommunity, getChannelRow, getRailItem } from './support/communities';
import { expect, test } from './support/fixtures';
import { createInvite, enterInvite, openInviteLink } from './support/invites';
import { startTlsProxy, TRUST_TEST_CERTIFICATE } from './support/tlsProxy';
import { buildUserDetails, createUser } from './support/users';

test('the invite sheet copies a link with the chosen limits', async ({ openApp }) => {
  const { bob, communityId } = await createCommunity();
  const page = await openApp(bob);
  await getRailItem(page).tap();

  await tapButton(page, 'Invite people');
  await tapButton(page, 'Copy link');
  await expect(page.getByText('Invite link copied')).toBeVisible();
  await page.getByRole('radio', { name: 'Never' }).tap();
  await page.getByRole('radio', { name: '5', exact: true }).tap();

  const url = await page.evaluate(() => navigator.clipboard.readText());
  await expect
    .poll(async () => (await bob.api.listInvites({ path: { communityId } })).data.items)
    .toMatchObject([{ url, expiresAt: null, maxUses: 5 }]);
});

test('a pasted link shows a preview and joins the community', async ({ openApp }) => {
  const invite = await createInvite(await createCommunity());
  const page = await openApp(await createUser('Carol'));

  await enterInvite(page, invite.url);
  await expect(page.getByText('Alice invited you to join')).toBeVisible();
  await tapButton(page, 'Join community');

  await expect(getChannelRow(page, 'general')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a revoked invite leaves the list', async ({ openApp }) => {
  const community = await createCommunity();
  const { code } = await createInvite(community);
  const page = await openApp(community.alice);
  await page.goto(`/communities/${community.communityId}/settings/invites`);

  await tapButton(page, `Revoke ${code}`);
  await tapDialogButton(page, 'Revoke');

  await expect(page.getByText('No active invites')).toBeVisible();
});

test('a link takes a newcomer through sign-up into the community', async ({ installApp }) => {
  const { code } = await createInvite(await createCommunity());
  const page = await installApp();

  await openInviteLink(page, code);
  await tapButton(page, 'Continue');
  await submitSignUpForm(page, buildUserDetails('Carol'));
  await tapButton(page, 'Join community');

  await expect(getChannelRow(page, 'general')).toBeVisible();
});

test('a link to the active server opens the preview at once', async ({ openApp }) => {
  const { code } = await createInvite(await createCommunity());
  const page = await openApp(await createUser('Carol'));

  await openInviteLink(page, code);
  await tapButton(page, 'Join community');

  await expect(getChannelRow(page, 'general')).toBeVisible();
});

test('a link to another server leads through sign-in there', async ({ openApp }) => {
  const { code } = await createInvite(await createCommunity());
  const [carol, dave] = await Promise.all([createUser('Carol'), createUser('Dave')]);
  const page = await openApp(carol, TRUST_TEST_CERTIFICATE);

  await openInviteLink(page, code, `https://${await startTlsProxy()}`);
  await tapButton(page, 'Continue');
  await tapButton(page, 'Sign in');
  await expect(getButton(page, 'Create an account')).toBeVisible();
  await signIn(page, dave);
  await tapButton(page, 'Join community');

  await expect(getChannelRow(page, 'general')).toBeVisible();
});

test('an unknown server receives no request until the user confirms', async ({ installApp }) => {
  const serverUrl = `https://${await startTlsProxy()}`;
  const page = await installApp();
  const requestedUrls: string[] = [];
  page.on('request', (request) => requestedUrls.push(request.url()));

  await openInviteLink(page, 'k7Qm2xTd', serverUrl);
  await tapButton(page, 'Cancel');

  await expect(getButton(page, 'Connect')).toBeVisible();
  expect(requestedUrls.filter((url) => url.startsWith(serverUrl))).toEqual([]);
});

test('a link to a server without HTTPS is refused', async ({ installApp }) => {
  const page = await installApp();

  await openInviteLink(page, 'k7Qm2xTd', `http://${await startTlsProxy()}`);

  await expect(page.getByText(/HTTPS/)).toBeVisible();
  await expect(getButton(page, 'Continue')).toBeHidden();
});
