import { focusManager } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';

import type { Account } from '@/account/Account';
import { isActiveAccount } from '@/account/sessionStore';
import type { PushGateway } from '@/services/PushGateway';
import type { Services } from '@/services/Services';

import { notificationPreferenceStore } from '../notificationPreferences';
import { systemStatusStore } from '../systemStatus';
import {
  clearAllNotifications,
  clearCallNotifications,
  createPushListener,
} from './notificationDisplay';

const SERVICE_HOLDER_NAME = 'push';

/** Owns a gateway for each signed-in account, and the foreground service that keeps them open. */
export class PushDelivery {
  private readonly services: Services;
  private readonly gateways = new Map<Account, PushGateway>();
  private readonly registeredGateways = new WeakSet<PushGateway>();
  private isHoldingService = false;

  constructor(services: Services) {
    this.services = services;
  }

  /** Call after any change to the accounts, the preferences or the app's visibility. */
  update(accounts: Account[]): void {
    for (const [account, gateway] of this.gateways) {
      if (accounts.includes(account)) continue;
      gateway.unregister();
      this.gateways.delete(account);
      void clearAllNotifications(account);
    }
    const isInForeground = focusManager.isFocused();
    const staysConnected = accounts.length > 0 && this.isBackgroundConnectionEnabled();
    for (const account of accounts) {
      this.setRegistration(this.getGateway(account), isInForeground || staysConnected);
      // The incoming call screen takes over the ringing.
      if (isInForeground && isActiveAccount(account.id)) clearCallNotifications(account);
    }
    this.updateForegroundService(staysConnected);
  }

  async collectQueues(): Promise<void> {
    await Promise.allSettled([...this.gateways.values()].map((gateway) => gateway.collectQueue()));
  }

  private isBackgroundConnectionEnabled(): boolean {
    return (
      this.services.backgroundExecution.canStayConnected &&
      notificationPreferenceStore.getState().staysConnected &&
      systemStatusStore.getState().hasPermission
    );
  }

  private getGateway(account: Account): PushGateway {
    let gateway = this.gateways.get(account);
    if (!gateway) {
      const { server, api } = account;
      gateway = this.services.createPushGateway({ baseUrl: server.baseUrl, api });
      gateway.onMessage(createPushListener(account));
      this.gateways.set(account, gateway);
    }
    return gateway;
  }

  private setRegistration(gateway: PushGateway, shouldRegister: boolean): void {
    if (shouldRegister === this.registeredGateways.has(gateway)) return;
    if (shouldRegister) {
      this.registeredGateways.add(gateway);
      void gateway.register(randomUUID());
    } else {
      this.registeredGateways.delete(gateway);
      gateway.unregister();
    }
  }

  private updateForegroundService(shouldHold: boolean): void {
    const { foregroundService } = this.services;
    // From the background, Android starts a service only for an app without battery restrictions.
    const canStart = focusManager.isFocused() || !systemStatusStore.getState().isBatteryRestricted;
    if (shouldHold === this.isHoldingService || (shouldHold && !canStart)) return;
    this.isHoldingService = shouldHold;
    if (shouldHold) {
      void foregroundService.setHolder(SERVICE_HOLDER_NAME, {
        types: ['remoteMessaging'],
        priority: 0,
        title: t('notifications.serviceTitle'),
        body: t('notifications.serviceBody'),
      });
    } else {
      void foregroundService.removeHolder(SERVICE_HOLDER_NAME);
    }
  }
}
