import { goOffline, goOnline } from '../support/actions';
import { getMessageRows, openConversation, sendFromComposer } from '../support/chat';
import { expect, test } from '../support/fixtures';
import { createDm, sendMessages } from '../support/users';

for (const restartsOffline of [false, true]) {
  const title = `offline messages arrive in order${restartsOffline ? ' after a restart' : ''}`;

  test(title, { tag: '@acceptance-07' }, async ({ openApp }) => {
    const { alice, bob, dmId } = await createDm();
    await sendMessages(bob, dmId, ['Hello']);
    const [alicePage, bobPage] = await Promise.all([openApp(alice), openApp(bob)]);
    await openConversation(alicePage, 'Bob');
    await openConversation(bobPage, 'Alice');

    await goOffline(alicePage);
    await sendFromComposer(alicePage, 'First');
    await sendFromComposer(alicePage, 'Second');
    if (restartsOffline) await alicePage.reload();
    await expect(getMessageRows(alicePage)).toHaveText([/SecondSending/, /FirstSending/, /Hello/]);
    await goOnline(alicePage);

    await expect(getMessageRows(bobPage)).toHaveText([/Second/, /First/, /Hello/]);
    await expect(alicePage.getByText('Sending')).toHaveCount(0);
  });
}
