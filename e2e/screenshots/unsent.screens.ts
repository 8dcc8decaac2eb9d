import { tapButton } from '../support/actions';
import { captureScreen, test } from './support';

test('unsent messages of a lost chat', async ({ signInAs }) => {
  const page = await signInAs();
  await page.evaluate(() => {
    const [{ accountId }] = JSON.parse(localStorage.getItem('sessions') ?? '').state.sessions;
    const text = 'I can bring the second tent if someone else takes the stove.';
    const drafts = { lostScope: { text, mentionsByLabel: {}, replyTo: null, attachments: [] } };
    const json = JSON.stringify({ version: 1, state: { drafts } });
    localStorage.setItem(`accounts/${accountId}/unsent/drafts`, json);
  });
  await page.reload();
  await tapButton(page, '1 unsent message');
  await captureScreen(page, 'home-unsent-sheet');
});
