/** What the system lets the app do while it is not on screen. */
export type BackgroundExecution = {
  /** True on Android, where a foreground service can hold a connection. */
  canStayConnected: boolean;
  /** Call once, while the bundle loads. The system decides how often `task` runs. */
  setRefreshTask(task: () => Promise<void>): void;
  isBatteryRestricted(): Promise<boolean>;
  openBatterySettings(): Promise<void>;
};
