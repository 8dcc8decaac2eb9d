import {
  connectToCustomServer,
  fillField,
  getButton,
  signUp,
  tapButton,
  tapTab,
} from '../support/actions';
import { SERVER_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { buildUserDetails, createUser } from '../support/users';

test('sign-up ends on the empty Home', { tag: '@acceptance-01' }, async ({ installApp }) => {
  const page = await installApp();

  await page.getByRole('radio', { name: 'Hosted service' }).tap();
  await tapButton(page, 'Connect');
  await signUp(page, buildUserDetails('Sam'));

  await expect(page.getByText('Add a friend or create a community')).toBeVisible();
});

test('an accepted request makes both friends', { tag: '@acceptance-02' }, async ({ openApp }) => {
  const [alice, bob] = await Promise.all([createUser('Alice'), createUser('Bob')]);
  const [alicePage, bobPage] = await Promise.all([openApp(alice), openApp(bob)]);
  await tapTab(alicePage, 'Friends');
  await tapTab(bobPage, 'Friends');

  await tapButton(alicePage, 'Add friend');
  await fillField(alicePage, 'Username', bob.username);
  await tapButton(alicePage, 'Send request');
  await tapTab(bobPage, 'Pending');
  await tapButton(bobPage, 'Accept Alice');
  await tapTab(bobPage, 'All');

  await expect(getButton(alicePage, 'Message Bob')).toBeVisible();
  await expect(getButton(bobPage, 'Message Alice')).toBeVisible();
});

test('an HTTP URL is refused unrequested', { tag: '@acceptance-10' }, async ({ installApp }) => {
  const page = await installApp();
  const requestedUrls: string[] = [];
  page.on('request', (request) => requestedUrls.push(request.url()));

  await connectToCustomServer(page, SERVER_URL);

  await expect(page.getByText('HTTPS is required')).toBeVisible();
  expect(requestedUrls.filter((url) => url.startsWith(SERVER_URL))).toEqual([]);
});
