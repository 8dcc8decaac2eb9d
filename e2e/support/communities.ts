import { expect, type Locator, type Page } from '@playwright/test';

import type { Permission } from '@/api/generated';

import { tapButton } from './actions';
import { createInvite } from './invites';
import { createUser, type TestUser } from './users';

export const COMMUNITY_NAME = 'Book Club';

/** alice owns the community, and bob is a member without roles. */
export type TestCommunity = {
  alice: TestUser;
  bob: TestUser;
  communityId: string;
  generalId: string;
  voiceId: string;
};

export async function createCommunity(): Promise<TestCommunity> {
  const [alice, bob] = await Promise.all([createUser('Alice'), createUser('Bob')]);
  const { data } = await alice.api.createCommunity({ body: { name: COMMUNITY_NAME } });
  const [generalId = '', voiceId = ''] = data.channels.map(({ id }) => id);
  const community = { alice, bob, communityId: data.id, generalId, voiceId };
  await addMember(community, bob);
  return community;
}

export async function addMember(community: TestCommunity, user: TestUser): Promise<void> {
  const { code } = await createInvite(community, 1);
  await user.api.redeemInvite({ path: { code } });
}

/** Creates a role that `member` holds, and returns its id. */
export async function createRole(
  { alice, communityId }: TestCommunity,
  member: TestUser,
  permissions: Permission[],
  name = 'Moderators',
): Promise<string> {
  const { data: role } = await alice.api.createRole({
    path: { communityId },
    body: { name, color: 'green', permissions },
  });
  await alice.api.assignRole({ path: { communityId, userId: member.id, roleId: role.id } });
  return role.id;
}

export function getRailItem(page: Page, name = COMMUNITY_NAME): Locator {
  return page.getByRole('button', { name: new RegExp(`^${name}`) });
}

export function getChannelRow(page: Page, name: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${name}, (text|voice) channel`) });
}

/** Opens a text channel from Home. */
export async function openChannel(
  page: Page,
  name = 'general',
  communityName = COMMUNITY_NAME,
): Promise<void> {
  await getRailItem(page, communityName).tap();
  await getChannelRow(page, name).tap();
  await expect(page.getByRole('log')).toBeVisible();
}

/** Opens Community settings from Home. */
export async function openCommunitySettings(page: Page, name = COMMUNITY_NAME): Promise<void> {
  await getRailItem(page, name).tap();
  await tapButton(page, /^Community settings/);
}

export function getOverrideOption(page: Page, permission: string, state: string): Locator {
  return page.getByRole('radiogroup', { name: permission }).getByRole('radio', { name: state });
}
