import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { signIn, tapButton, tapDialogButton, tapTab } from './support/actions';
import { expect, test } from './support/fixtures';
import { createDm, listMessageBodies, SAM, sendMessage } from './support/users';

/** Alice reports a DM from Bob. Its text is unique, because all tests share the admin's queue. */
async function createDmReport() {
  const { alice, bob, dmId } = await createDm();
  const message = await sendMessage(bob, dmId, `Gear sale ${randomUUID()}`);
  await alice.api.createReport({
    body: {
      clientReportId: randomUUID(),
      targetUserId: bob.id,
      messageId: message.id,
      reason: 'spam',
    },
  });
  return { alice, bob, dmId, reportedText: message.body };
}

async function openReportActions(page: Page, reportedText: string) {
  await tapTab(page, 'You');
  await tapButton(page, /^Reports/);
  await tapButton(page.getByRole('article').filter({ hasText: reportedText }), 'Take action');
}

// In parallel, one test's report would move the card that the other is tapping.
test.describe.configure({ mode: 'default' });

test('the server admin deletes a reported direct message', async ({ openApp }) => {
  const { alice, dmId, reportedText } = await createDmReport();
  const page = await openApp(SAM);
  await openReportActions(page, reportedText);

  await tapDialogButton(page, /^Delete message/);
  await tapDialogButton(page, 'Delete');

  await expect(page.getByText(reportedText)).toBeHidden();
  expect(await listMessageBodies(alice, dmId)).toEqual(['']);
});

test('a user whom the server admin suspends is told so at sign-in', async ({
  openApp,
  installApp,
}) => {
  const { bob, reportedText } = await createDmReport();
  const [adminPage, bobPage] = await Promise.all([openApp(SAM), installApp()]);
  await openReportActions(adminPage, reportedText);

  await tapDialogButton(adminPage, 'Suspend account');
  await tapDialogButton(adminPage, 'Suspend');
  await expect(adminPage.getByText(reportedText)).toBeHidden();
  await tapButton(bobPage, 'Connect');
  await signIn(bobPage, bob);

  await expect(bobPage.getByText('This account is suspended.')).toBeVisible();
});
