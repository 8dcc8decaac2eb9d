import { fillField, tapButton, tapDialogButton } from '../support/actions';
import { getComposer, getMessageRows, selectMessageAction } from '../support/chat';
import {
  addMember,
  createCommunity,
  createRole,
  getOverrideOption,
  openChannel,
  openCommunitySettings,
} from '../support/communities';
import { expect, test } from '../support/fixtures';
import { createUser, sendMessages } from '../support/users';

const DELETION_DEADLINE_MS = 2000;

test(
  'a member who may not send has a disabled composer',
  { tag: '@acceptance-04' },
  async ({ openApp }) => {
    const { alice, bob } = await createCommunity();
    const [ownerPage, memberPage] = await Promise.all([openApp(alice), openApp(bob)]);
    await openChannel(memberPage);
    await expect(getComposer(memberPage)).toBeVisible();

    await test.step('create a role without send_messages', async () => {
      await openCommunitySettings(ownerPage);
      await tapButton(ownerPage, /^Roles/);
      await tapButton(ownerPage, 'Create role');
      await fillField(ownerPage, 'Name', 'Readers');
      await expect(ownerPage.getByRole('switch', { name: 'Send messages' })).not.toBeChecked();
      await tapButton(ownerPage, 'Save');
    });
    await test.step('assign it', async () => {
      await tapButton(ownerPage, 'Edit Readers');
      await tapButton(ownerPage, /^Members/);
      await tapButton(ownerPage, 'Add members');
      await ownerPage.getByRole('checkbox', { name: 'Bob' }).tap();
      await tapButton(ownerPage, 'Back');
      await expect(ownerPage.getByRole('button', { name: 'Members 1' })).toBeVisible();
      await tapButton(ownerPage, 'Back');
      await tapButton(ownerPage, 'Back');
    });
    await test.step('deny @everyone sending in #general', async () => {
      await tapButton(ownerPage, /^Channels/);
      await tapButton(ownerPage, 'Edit general');
      await tapButton(ownerPage, /^@everyone/);
      await getOverrideOption(ownerPage, 'Send messages', 'Deny').tap();
    });

    await expect(memberPage.getByText("You can't send messages in this channel.")).toBeVisible();
    await expect(getComposer(memberPage)).toBeHidden();
  },
);

test(
  "a moderator's deletion reaches every client",
  { tag: '@acceptance-05' },
  async ({ openApp }) => {
    const community = await createCommunity();
    const { alice, bob, generalId } = community;
    const carol = await createUser('Carol');
    await addMember(community, carol);
    await createRole(community, carol, ['manage_messages']);
    await sendMessages(bob, generalId, ['Cheap watches for sale']);
    const pages = await Promise.all([openApp(carol), openApp(alice), openApp(bob)]);
    await Promise.all(pages.map((page) => openChannel(page)));
    const [moderatorPage] = pages;

    await selectMessageAction(moderatorPage, 'Cheap watches for sale', 'Delete');
    await tapDialogButton(moderatorPage, 'Delete');

    await Promise.all(
      pages.map((page) =>
        expect(getMessageRows(page)).toHaveText([/Message deleted/], {
          timeout: DELETION_DEADLINE_MS,
        }),
      ),
    );
  },
);
