import type { Page } from '@playwright/test';

import { tapButton, tapDialogButton } from './support/actions';
import { getComposer, openConversation, selectMessageAction } from './support/chat';
import { expect, test } from './support/fixtures';
import { createDm, sendMessages } from './support/users';

const INTERRUPTIONS: Record<string, (page: Page) => Promise<void>> = {
  'leaving the chat': (page) => tapButton(page, 'Back'),
  'starting a reply': (page) => selectMessageAction(page, 'Second', 'Reply'),
  'starting another edit': (page) => selectMessageAction(page, 'Second', 'Edit'),
};

for (const [name, interruptEdit] of Object.entries(INTERRUPTIONS)) {
  test(`${name} asks before it discards an unsaved edit`, async ({ openApp }) => {
    const { alice, dmId } = await createDm();
    await sendMessages(alice, dmId, ['First', 'Second']);
    const page = await openApp(alice);
    await openConversation(page, 'Bob');
    await selectMessageAction(page, 'First', 'Edit');
    await getComposer(page).fill('Rewritten');

    await interruptEdit(page);
    await tapDialogButton(page, 'Cancel');

    await expect(getComposer(page)).toHaveValue('Rewritten');
  });
}
