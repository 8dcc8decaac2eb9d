import '@/i18n/i18n';

import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ComponentType } from 'react';

import { startNotifications } from '@/features/notifications/startNotifications';
import { startDeviceStateTracking } from '@/lib/deviceState';
import { type Services, ServicesContext } from '@/services/Services';

import { routeContext } from './routeContext';

export function createApp(services: Services): ComponentType {
  void SplashScreen.preventAutoHideAsync();
  startDeviceStateTracking();
  startNotifications(services);

  return function App() {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routeContext} />
      </ServicesContext>
    );
  };
}
