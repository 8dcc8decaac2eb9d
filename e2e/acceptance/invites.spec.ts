import { createCommunity } from '../support/communities';
import { expect, test } from '../support/fixtures';
import { createInvite, enterInvite } from '../support/invites';
import { createUser } from '../support/users';

test('an exhausted invite is refused', { tag: '@acceptance-06' }, async ({ openApp }) => {
  const { code } = await createInvite(await createCommunity(), 1);
  const [carol, dave] = await Promise.all([createUser('Carol'), createUser('Dave')]);
  await carol.api.redeemInvite({ path: { code } });
  const page = await openApp(dave);

  await enterInvite(page, code);

  await expect(page.getByRole('alert')).toHaveText('Invite is invalid or expired');
});
