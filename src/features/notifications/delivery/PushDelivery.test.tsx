import { SCOPE_ID } from '@test/factories';
import { buildCallNotification, buildDmNotification } from '@test/notificationFactories';
import { PushSimulation } from '@test/PushSimulation';
import { renderWithAccount } from '@test/renderWithAccount';

import { activateSession } from '@/account/sessionStore';
import type { Services } from '@/services/Services';

import { notificationPreferenceStore } from '../notificationPreferences';
import { bannerStore } from './bannerStore';
import { useSuppressScopeNotifications } from './openScope';

jest.mock('expo-router', () => ({ useIsFocused: () => true }));

const NOTIFICATION_ID = `alice/${SCOPE_ID}`;

let phone: PushSimulation;
let services: Services;

beforeEach(async () => {
  phone = await PushSimulation.start();
  services = phone.account.services;
});

function OpenChat() {
  useSuppressScopeNotifications(SCOPE_ID);
  return null;
}

test('in the foreground a push shows a banner and no system notification', async () => {
  await phone.firePush(buildDmNotification());

  expect(bannerStore.getState().notification).toMatchObject({ title: 'Bob', body: 'Hello' });
  expect(services.notifier.display).not.toHaveBeenCalled();
});

test('nothing fires for the open conversation', async () => {
  await renderWithAccount(phone.account, <OpenChat />);

  await phone.firePush(buildDmNotification());

  expect(bannerStore.getState().notification).toBeNull();
  expect(services.notifier.display).not.toHaveBeenCalled();
});

test('a conversation that was left open notifies in the background', async () => {
  await renderWithAccount(phone.account, <OpenChat />);
  phone.setIsInForeground(false);

  await phone.firePush(buildDmNotification());

  expect(services.notifier.display).toHaveBeenCalledTimes(1);
});

test('an edit updates the notification without alerting again', async () => {
  phone.setIsInForeground(false);
  await phone.firePush(buildDmNotification({ body: 'At 7' }));

  await phone.firePush(buildDmNotification({ body: 'At 8' }));

  expect(services.notifier.display).toHaveBeenCalledTimes(1);
  expect(services.notifier.update).toHaveBeenCalledWith(expect.objectContaining({ body: 'At 8' }));
});

test('a push whose notification is gone cancels it', async () => {
  await phone.firePush(null);

  expect(services.notifier.cancel).toHaveBeenCalledWith(NOTIFICATION_ID);
});

test('a call on an inactive account rings as a system notification', async () => {
  activateSession({ accountId: 'other', server: phone.account.server, userId: 'other' });

  await phone.firePush(buildCallNotification());

  expect(services.notifier.display).toHaveBeenCalledWith(
    expect.objectContaining({ subtitle: 'Riverside', ringTimeoutMs: 40_000 }),
  );
});

test('opening the app silences the notification of an incoming call', async () => {
  phone.setIsInForeground(false);
  await phone.firePush(buildCallNotification());

  phone.setIsInForeground(true);

  expect(services.notifier.cancel).toHaveBeenCalledWith(NOTIFICATION_ID);
});

test('signing out of the last account stops delivery and the service', () => {
  phone.delivery.update([]);

  expect(phone.gateway.token).toBeNull();
  expect(services.foregroundService.removeHolder).toHaveBeenCalledWith('push');
});

test('with "Stay connected" off, the gateway disconnects in the background', () => {
  notificationPreferenceStore.setState({ staysConnected: false });

  phone.setIsInForeground(false);

  expect(phone.gateway.token).toBeNull();
});

test('a battery-restricted app does not start the service from the background', () => {
  phone.delivery.update([]);
  jest.mocked(services.foregroundService.setHolder).mockClear();

  phone.setIsInForeground(false);

  expect(services.foregroundService.setHolder).not.toHaveBeenCalled();
});
