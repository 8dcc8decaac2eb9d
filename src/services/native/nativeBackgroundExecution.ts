import notifee from '@notifee/react-native';
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import type { BackgroundExecution } from '../BackgroundExecution';

const REFRESH_TASK_NAME = 'background-refresh';
// The shortest interval that either system accepts.
const REFRESH_INTERVAL_MINUTES = 15;

export const nativeBackgroundExecution: BackgroundExecution = {
  canStayConnected: Platform.OS === 'android',
  setRefreshTask(task) {
    defineTask(REFRESH_TASK_NAME, () =>
      task().then(
        () => BackgroundTaskResult.Success,
        () => BackgroundTaskResult.Failed,
      ),
    );
    void registerTaskAsync(REFRESH_TASK_NAME, { minimumInterval: REFRESH_INTERVAL_MINUTES });
  },
  isBatteryRestricted: () => notifee.isBatteryOptimizationEnabled(),
  openBatterySettings: () => notifee.openBatteryOptimizationSettings(),
};
