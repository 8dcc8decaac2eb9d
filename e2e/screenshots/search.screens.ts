import { goOffline, tapButton, tapDialogButton, tapTab } from '../support/actions';
import { openConversation } from '../support/chat';
import { getRailItem, openChannel } from '../support/communities';
import { getResultRows, startSearch } from '../support/search';
import { createDm } from '../support/users';
import { captureQueryStates, captureScreen, expect, test } from './support';

const COMMUNITY_NAME = 'Ridge Trail Club';

test('search in direct messages', async ({ signInAs }) => {
  const page = await signInAs();
  await startSearch(page, '');
  await captureScreen(page, 'search-start');
  await page.getByRole('searchbox').fill('the');
  await expect(getResultRows(page, 'campsite')).toBeVisible();
  await captureScreen(page, 'search-conversations');
  await page.getByRole('checkbox', { name: 'From' }).tap();
  await captureScreen(page, 'search-author-sheet');
  await tapDialogButton(page, /Maya/);
  await page.getByRole('checkbox', { name: 'Photos' }).tap();
  await captureScreen(page, 'search-filtered');
  await page.getByRole('searchbox').fill('glacier');
  await expect(page.getByText('No messages found')).toBeVisible();
  await captureScreen(page, 'search-empty');
  await goOffline(page);
  // The route that lengthens names still answers requests while the page is offline.
  await page.route(/v1\/conversations\/search/, (route) => route.abort());
  await page.getByRole('searchbox').fill('lake');
  await expect(page.getByText('Retry')).toBeVisible();
  await captureScreen(page, 'search-offline');
});

test('search in a community', async ({ signInAs }) => {
  const page = await signInAs();
  await getRailItem(page, COMMUNITY_NAME).tap();
  await captureScreen(page, 'search-entry');
  await startSearch(page, 'p');
  await expect(page.getByRole('heading', { name: 'People' })).toBeVisible();
  await captureScreen(page, 'search-community');
});

test('pins', async ({ signInAs }) => {
  const page = await signInAs();
  await openConversation(page, /^Maya/);
  await captureScreen(page, 'pins-in-dm');
  await tapButton(page, 'Back');
  await openChannel(page, 'general', COMMUNITY_NAME);
  await captureScreen(page, 'pins-in-channel');
  await tapButton(page, 'Members');
  await captureScreen(page, 'pins-drawer');
  await tapButton(page, 'Pins');
  await captureScreen(page, 'pins');
});

test('activity', async ({ signInAs }) => {
  const page = await signInAs();
  await tapTab(page, 'Activity');
  await captureScreen(page, 'activity');
  await captureQueryStates(page, 'activity', { path: '/activity', apiUrl: /v1\/activity/ });
});

test('no activity or pins', async ({ signInAs }) => {
  const { alice, dmId } = await createDm();
  const page = await signInAs(alice);
  await tapTab(page, 'Activity');
  await captureScreen(page, 'activity-empty');
  await page.goto(`/scopes/${dmId}/pins`);
  await expect(page.getByText('No pins yet')).toBeVisible();
  await captureScreen(page, 'pins-empty');
  await captureQueryStates(page, 'pins', { path: page.url(), apiUrl: /v1\/scopes\/\w+\/pins/ });
});
