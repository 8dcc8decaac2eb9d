import { Mutex } from 'es-toolkit/promise';
import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';

import { type Account, defineAccountResource } from '@/account/Account';
import { WriteQueue } from '@/account/WriteQueue';
import type { CreateReportRequest } from '@/api/generated';
import { getErrorMessage } from '@/api/getErrorMessage';
import { confirmAction } from '@/components/confirmAction';
import { showToast } from '@/components/toast';
import type { Unsubscribe } from '@/lib/subscriptions';

// A second dialog would cancel the first, and so discard its report.
const retryDialogMutex = new Mutex();

export const getReportOutbox = defineAccountResource(
  (account) =>
    new WriteQueue<CreateReportRequest>(account, {
      name: 'reports',
      version: 1,
      getOrderingKey: () => 'reports',
      send: async (body) => {
        await account.api.createReport({ body });
        showToast('success', t('reports.sent'));
      },
      onFailure: async (write, error, queue) => {
        if (await confirmRetry(error)) {
          queue.retry(write.id);
        } else {
          queue.remove(write.id);
        }
      },
    }),
);

export function startReportOutbox(account: Account): Unsubscribe {
  const outbox = getReportOutbox(account);
  // No screen lists a report whose retry dialog was open when the app was closed.
  for (const { id } of outbox.store.getState().writes) outbox.retry(id);
  return outbox.start();
}

export function enqueueReport(
  account: Account,
  report: Omit<CreateReportRequest, 'clientReportId'>,
): void {
  getReportOutbox(account).enqueue({ ...report, clientReportId: randomUUID() });
  if (!account.connection.isConnected) showToast('warning', t('reports.queued'));
}

async function confirmRetry(error: unknown): Promise<boolean> {
  await retryDialogMutex.acquire();
  return confirmAction({
    title: t('reports.failedTitle'),
    message: getErrorMessage(error),
    confirmLabel: t('common.retry'),
    variant: 'primary',
  }).finally(() => retryDialogMutex.release());
}
