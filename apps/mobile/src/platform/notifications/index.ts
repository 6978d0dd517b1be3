export interface NotificationServices {
  notifier: { requestPermission(): Promise<boolean> };
}
