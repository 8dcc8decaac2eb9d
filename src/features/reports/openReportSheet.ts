import { createStore } from 'zustand';

import { type Account, defineAccountResource } from '@/account/Account';
import type { Message } from '@/api/generated';

export type ReportSubject = {
  userId: string;
  /** Without it, the report goes to the server admin. */
  communityId?: string | null;
  message?: Message;
};

/** `subject` outlives `isOpen`, for the closing animation. */
export const getReportSheetStore = defineAccountResource(() =>
  createStore<{ subject: ReportSubject | null; isOpen: boolean }>(() => ({
    subject: null,
    isOpen: false,
  })),
);

export function openReportSheet(account: Account, subject: ReportSubject): void {
  getReportSheetStore(account).setState({ subject, isOpen: true });
}
