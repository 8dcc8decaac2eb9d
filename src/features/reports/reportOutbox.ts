import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';

import { type Account, defineAccountResource } from '@/account/Account';
import { WriteQueue } from '@/account/WriteQueue';
import type { CreateReportRequest } from '@/api/generated';
import { getErrorMessage } from '@/api/getErrorMessage';
import { confirmAction } from '@/components/confirmAction';
import { showToast } from '@/components/toast';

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
        const shouldRetry = await confirmAction({
          title: t('reports.failedTitle'),
          message: getErrorMessage(error),
          confirmLabel: t('common.retry'),
          variant: 'primary',
        });
        if (shouldRetry) {
          queue.retry(write.id);
        } else {
          queue.remove(write.id);
        }
      },
    }),
);

export function enqueueReport(
  account: Account,
  report: Omit<CreateReportRequest, 'clientReportId'>,
): void {
  getReportOutbox(account).enqueue({ ...report, clientReportId: randomUUID() });
  if (!account.connection.isConnected) showToast('warning', t('reports.queued'));
}
