import { tapButton, tapTab } from '../support/actions';
import { getMessageRow, getMessageRows, openConversation, sendFromComposer } from '../support/chat';
import { createCommunity, openChannel } from '../support/communities';
import { expect, test } from '../support/fixtures';
import {
  blockFromProfile,
  closeProfileSheet,
  getDmPrivacyOption,
  openPrivacySettings,
} from '../support/profiles';
import { createDm, listMessageBodies, sendMessages } from '../support/users';

const REFUSAL = "This person isn't accepting messages from you.";

test(
  'a DM to someone who accepts none is refused',
  { tag: '@acceptance-03' },
  async ({ openApp }) => {
    const { alice, bob, dmId } = await createDm();
    const [alicePage, bobPage] = await Promise.all([openApp(alice), openApp(bob)]);
    await openPrivacySettings(bobPage);
    await getDmPrivacyOption(bobPage, 'Nobody').tap();
    await expect.poll(async () => (await bob.api.getPrivacySettings()).data.dmFrom).toBe('nobody');

    await tapTab(alicePage, 'Friends');
    await tapButton(alicePage, 'Message Bob');
    await sendFromComposer(alicePage, 'Are you there?');

    await expect(getMessageRow(alicePage, 'Are you there?')).toContainText(REFUSAL);
    expect(await listMessageBodies(bob, dmId)).toEqual([]);
  },
);

test(
  "after a block, neither sees the other's messages",
  { tag: '@acceptance-09' },
  async ({ openApp }) => {
    const { alice, bob, generalId } = await createCommunity();
    await sendMessages(alice, generalId, ['Old from Alice']);
    await sendMessages(bob, generalId, ['Old from Bob']);
    const [alicePage, bobPage] = await Promise.all([openApp(alice), openApp(bob)]);
    await Promise.all([openChannel(alicePage), openChannel(bobPage)]);

    await tapButton(alicePage, 'Profile of Bob');
    await blockFromProfile(alicePage);
    await closeProfileSheet(alicePage);
    await sendFromComposer(alicePage, 'New from Alice');
    await sendFromComposer(bobPage, 'New from Bob');

    await expect
      .poll(() => listMessageBodies(alice, generalId))
      .toEqual(['Old from Alice', 'New from Alice']);
    await expect
      .poll(() => listMessageBodies(bob, generalId))
      .toEqual(['Old from Bob', 'New from Bob']);
    await expect(getMessageRows(alicePage)).toHaveText([/New from Alice/, /Old from Alice/]);
    await expect(getMessageRows(bobPage)).toHaveText([/New from Bob/, /Old from Bob/]);
  },
);

test(
  'a blocked user gets the ordinary refusal in the DM',
  { tag: '@acceptance-09' },
  async ({ openApp }) => {
    const { alice, bob, dmId } = await createDm();
    await sendMessages(bob, dmId, ['Hello']);
    await alice.api.blockUser({ path: { userId: bob.id } });
    const page = await openApp(bob);
    await openConversation(page, 'Alice');

    await sendFromComposer(page, 'Still there?');

    await expect(getMessageRow(page, 'Still there?')).toContainText(REFUSAL);
  },
);
