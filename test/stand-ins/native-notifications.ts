// The native half of expo-notifications, as its Swift and Kotlin sources behave.
import { DeviceEventEmitter, Platform } from 'react-native';

interface Request {
  identifier: string;
  content: { title: string; body: string; data: object };
  trigger: { type: string; timestamp: number; channelId: string };
}

const ios = Platform.OS === 'ios';
const fresh = () => ({
  permission: 'unasked' as 'unasked' | 'granted' | 'denied',
  /** What the person answers to the prompt. */
  answer: 'granted' as 'granted' | 'denied',
  prompts: 0,
  channels: new Map<string, { name: string; importance: number }>(),
  pending: new Map<string, Request>(),
  delivered: [] as Request[],
  lastResponse: null as object | null,
});

/** Hears how the app wants one shown that falls due while it is open. */
export const presentation = jest.fn();
export const centre = fresh();
beforeEach(() => void Object.assign(centre, fresh()));

/** Android 13 reports "denied" until notifications are on, also before it has asked. */
const permissions = async () => ({
  status: centre.permission === 'unasked' ? (ios ? 'undetermined' : 'denied') : centre.permission,
  granted: centre.permission === 'granted',
  canAskAgain: centre.permission !== 'denied',
});
const emitter = { addListener() {}, removeListeners() {} };

Object.assign(globalThis.expo.modules, {
  ExpoNotificationPermissionsModule: {
    getPermissionsAsync: permissions,
    requestPermissionsAsync() {
      if (centre.permission === 'unasked')
        Object.assign(centre, { permission: centre.answer, prompts: centre.prompts + 1 });
      return permissions();
    },
  },
  ExpoNotificationScheduler: {
    async scheduleNotificationAsync(identifier, content, trigger) {
      const tooLate = Math.floor(trigger.timestamp / 1000) * 1000 <= Date.now();
      if (ios && (tooLate || centre.permission !== 'granted'))
        throw new Error('Failed to schedule notification');
      if (!tooLate) centre.pending.set(identifier, { identifier, content, trigger });
      return identifier;
    },
    getAllScheduledNotificationsAsync: async () => [...centre.pending.values()],
    cancelScheduledNotificationAsync: async (identifier) => void centre.pending.delete(identifier),
    cancelAllScheduledNotificationsAsync: async () => centre.pending.clear(),
  },
  ExpoNotificationPresenter: { dismissAllNotificationsAsync: async () => void (centre.delivered = []) },
  ExpoNotificationChannelManager: {
    getNotificationChannelAsync: async (id) => centre.channels.get(id) ?? null,
    // Once a channel exists, only the person can change its importance.
    setNotificationChannelAsync: async (id, channel) =>
      void centre.channels.set(id, { ...channel, ...centre.channels.get(id), name: channel.name }),
  },
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationsEmitter: {
    ...emitter,
    getLastNotificationResponse: () => centre.lastResponse,
    clearLastNotificationResponse: () => void (centre.lastResponse = null),
  },
  ExpoNotificationsHandlerModule: { ...emitter, handleNotificationAsync: presentation },
});

export const pending = () =>
  [...centre.pending.values()].sort((a, b) => a.trigger.timestamp - b.trigger.timestamp);

/** Moves the device's clock on, and delivers what falls due. No JavaScript runs. */
export function deliverUntil(ms: number) {
  jest.setSystemTime(ms);
  for (const request of pending().filter(({ trigger }) => trigger.timestamp <= ms)) {
    centre.pending.delete(request.identifier);
    centre.delivered.push(request);
  }
}

/** Android hands the data back as text. */
export function tap({ content: { data, ...content }, ...request }: Request) {
  const carried = ios ? { data } : { dataString: JSON.stringify(data) };
  centre.lastResponse = { notification: { request: { ...request, content: { ...content, ...carried } } } };
  DeviceEventEmitter.emit('onDidReceiveNotificationResponse', centre.lastResponse);
}
