export const AlarmType = { SET: 0, SET_AND_ALLOW_WHILE_IDLE: 1, SET_EXACT: 2 };
export const AndroidStyle = { BIGTEXT: 1 };
export const AndroidVisibility = { SECRET: -1, PRIVATE: 0, PUBLIC: 1 };
export const AuthorizationStatus = { NOT_DETERMINED: -1, DENIED: 0, AUTHORIZED: 1 };
export const EventType = { DISMISSED: 0, PRESS: 1 };
export const TriggerType = { TIMESTAMP: 0 };

/** The state that the operating system would hold. */
export const notificationCenter = {
  authorizationStatus: AuthorizationStatus.AUTHORIZED,
  triggers: new Map<string, { notification: object; trigger: object }>(),
  listeners: new Set<(event: object) => void>(),
  pressNotification(notification: object) {
    this.listeners.forEach(listener =>
      listener({ type: EventType.PRESS, detail: { notification } })
    );
  },
  reset() {
    this.authorizationStatus = AuthorizationStatus.AUTHORIZED;
    this.triggers.clear();
  },
};

const getSettings = async () => ({ authorizationStatus: notificationCenter.authorizationStatus });

export default {
  requestPermission: jest.fn(getSettings),
  getNotificationSettings: jest.fn(getSettings),
  createChannel: jest.fn(async ({ id }) => id),
  displayNotification: jest.fn(async ({ id }) => id),
  createTriggerNotification: jest.fn(async (notification, trigger) => {
    if (trigger.timestamp <= Date.now())
      throw new Error(`trigger.timestamp must be in the future; received ${trigger.timestamp}`);
    notificationCenter.triggers.set(notification.id, { notification, trigger });
  }),
  getTriggerNotifications: jest.fn(async () => [...notificationCenter.triggers.values()]),
  cancelTriggerNotification: jest.fn(async id => void notificationCenter.triggers.delete(id)),
  cancelAllNotifications: jest.fn(async () => notificationCenter.triggers.clear()),
  getInitialNotification: jest.fn(async () => null),
  onBackgroundEvent: jest.fn(),
  onForegroundEvent: jest.fn(listener => {
    notificationCenter.listeners.add(listener);
    return () => notificationCenter.listeners.delete(listener);
  }),
};
