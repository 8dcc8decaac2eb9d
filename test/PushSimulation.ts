import { focusManager } from '@tanstack/react-query';

import type { Account } from '@/account/Account';
import { sessionStore } from '@/account/sessionStore';
import { ApiError } from '@/api/ApiError';
import type { NotificationDetails } from '@/api/generated';
import { bannerStore } from '@/features/notifications/delivery/bannerStore';
import { PushDelivery } from '@/features/notifications/delivery/PushDelivery';
import { notificationPreferenceStore } from '@/features/notifications/notificationPreferences';
import { systemStatusStore } from '@/features/notifications/systemStatus';

import { FakePushGateway } from '../dev/FakePushGateway';
import { createTestAccount, mockApiMethod } from './createTestAccount';
import { SCOPE_ID } from './factories';

/** An Android phone in the foreground that has one account and the notification permission. */
export class PushSimulation {
  readonly account: Account;
  readonly gateway = new FakePushGateway();
  readonly delivery: PushDelivery;

  private constructor(account: Account) {
    const { id: accountId, server, userId, services } = account;
    this.account = account;
    this.delivery = new PushDelivery(services);
    jest.mocked(services.createPushGateway).mockReturnValue(this.gateway);
    services.backgroundExecution.canStayConnected = true;
    sessionStore.setState({ sessions: [{ accountId, server, userId }] });
    systemStatusStore.setState({ hasPermission: true, isBatteryRestricted: true });
    notificationPreferenceStore.setState(notificationPreferenceStore.getInitialState());
    bannerStore.setState({ notification: null });
    this.setIsInForeground(true);
  }

  static async start(): Promise<PushSimulation> {
    return new PushSimulation(await createTestAccount());
  }

  setIsInForeground(isInForeground: boolean): void {
    focusManager.setFocused(isInForeground);
    this.delivery.update([this.account]);
  }

  /** Fires a push whose fetch returns `details`, or a 404 for null. */
  firePush(details: NotificationDetails | null): Promise<void> {
    mockApiMethod(this.account, 'getNotification', () => {
      if (!details) throw new ApiError({ code: 'not_found', message: 'no notification' });
      return details;
    });
    return this.gateway.firePush({ pushId: 'push', subjectId: SCOPE_ID });
  }
}
