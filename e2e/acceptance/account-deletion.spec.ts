import {
  DELETE_ACCOUNT_LABEL,
  openAccountSetting,
  submitDeletion,
} from '../support/accountSettings';
import { signIn, tapButton } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { createUser } from '../support/users';

test('a deleted account cannot sign in', { tag: '@acceptance-11' }, async ({ openApp }) => {
  const alice = await createUser('Alice');
  const page = await openApp(alice);

  await openAccountSetting(page, DELETE_ACCOUNT_LABEL);
  await submitDeletion(page, alice.password);
  await expect(page.getByText('Your account was deleted')).toBeVisible();
  await tapButton(page, 'Connect');
  await signIn(page, alice);

  await expect(page.getByText("That email and password don't match.")).toBeVisible();
});
