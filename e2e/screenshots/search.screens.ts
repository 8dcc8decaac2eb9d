import { getButton, goOffline, tapButton, tapDialogButton, tapTab } from '../support/actions';
import { getChannelRow, getRailItem, openChannel } from '../support/communities';
import { getResultRows, startSearch } from '../support/search';
import { createDm } from '../support/users';
import {
  captureDialog,
  captureQueryStates,
  captureScreen,
  captureWithText,
  expect,
  restartWithoutCache,
  test,
} from './support';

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
  await expect(getChannelRow(page, 'general')).toBeVisible();
  await startSearch(page, 'p');
  await expect(page.getByRole('heading', { name: 'People' })).toBeVisible();
  await captureScreen(page, 'search-community');
});

test('pins', async ({ signInAs }) => {
  const page = await signInAs();
  await openChannel(page, 'general', COMMUNITY_NAME);
  await tapButton(page, 'Members');
  await tapButton(page, 'Pins');
  await captureScreen(page, 'pins');
  await getButton(page, 'Unpin').first().tap();
  await captureDialog(page, 'pins-unpin-dialog');
});

test('activity', async ({ signInAs }) => {
  const page = await signInAs();
  await tapTab(page, 'Activity');
  await captureScreen(page, 'activity');
  await captureQueryStates(page, 'activity', /v1\/activity/, () =>
    restartWithoutCache(page, '/activity'),
  );
});

test('no activity or pins', async ({ signInAs }) => {
  const { alice, dmId } = await createDm();
  const page = await signInAs(alice);
  await tapTab(page, 'Activity');
  await captureScreen(page, 'activity-empty');
  await page.goto(`/scopes/${dmId}/search`);
  await captureWithText(page, 'Search this chat', 'search-chat');
  await captureQueryStates(page, 'search', /v1\/scopes\/\w+\/search/, () =>
    page.getByRole('searchbox').fill('lake'),
  );
  await page.goto(`/scopes/${dmId}/pins`);
  await expect(page.getByText('No pins yet')).toBeVisible();
  await captureScreen(page, 'pins-empty');
  await captureQueryStates(page, 'pins', /v1\/scopes\/\w+\/pins/, () => restartWithoutCache(page));
});
