import { createTestAccount, mockApiMethod } from '@test/createTestAccount';
import { BOB_ID } from '@test/factories';

import { answerConfirmation } from '@/components/confirmAction';

import { enqueueReport, getReportOutbox, startReportOutbox } from './reportOutbox';

jest.mock('socket.io-client', () => require('@test/FakeSocket'));
jest.mock('@/components/toast');
jest.useFakeTimers();

/** Queues a report for each of `notes`, and lets all of its attempts fail. */
async function failReports(...notes: string[]) {
  const account = await createTestAccount();
  startReportOutbox(account);
  for (const note of notes) enqueueReport(account, { targetUserId: BOB_ID, reason: 'spam', note });
  await jest.advanceTimersByTimeAsync(60_000);
  return account;
}

afterEach(() => answerConfirmation(false));

test('a report that had failed when the app closed is sent after a restart', async () => {
  await failReports('First');
  const account = await createTestAccount();
  const createReport = mockApiMethod(account, 'createReport', () => null);

  startReportOutbox(account);
  await jest.advanceTimersByTimeAsync(0);

  expect(createReport).toHaveBeenCalledTimes(1);
});

test('a second failure does not discard the first report', async () => {
  const account = await failReports('First', 'Second');

  expect(getReportOutbox(account).store.getState().writes).toHaveLength(2);
});
