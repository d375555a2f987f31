import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import * as v from 'valibot';

import type { Notifier, NotifyAccess } from '../ports';

const CHANNEL = 'routines';
const HAS_CHANNELS = Platform.OS === 'android';
/** iOS refuses a time that has passed, counting whole seconds, and Android drops it. */
const SOONEST_MS = 5_000;

const TargetSchema = v.object({
  place: v.looseObject({ lat: v.number(), lon: v.number(), name: v.string() }),
  at: v.object({ ms: v.number(), offsetMin: v.number() }),
});
/** As one text, which both systems hand back unchanged. Android also reports other intents as taps. */
const DataSchema = v.object({ target: v.pipe(v.string(), v.parseJson(), TargetSchema) });

async function access(): Promise<NotifyAccess> {
  // Android says "denied" before it has asked, and `granted` though the app's notifications are switched off.
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status !== 'granted') return canAskAgain && !granted ? 'askable' : 'refused';
  const channel = HAS_CHANNELS ? await Notifications.getNotificationChannelAsync(CHANNEL) : null;
  return channel?.importance === Notifications.AndroidImportance.NONE ? 'refused' : 'granted';
}

export function createNotifier(): Notifier {
  // Without a handler, one that falls due while the app is open is dropped.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    access,
    async requestAccess() {
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
      return access();
    },
    async schedule(notifications, { sent, channel }) {
      if (HAS_CHANNELS) {
        const importance = Notifications.AndroidImportance.DEFAULT;
        await Notifications.setNotificationChannelAsync(CHANNEL, { name: channel, importance });
      }
      const kept = new Set([...sent, ...notifications.map(({ id }) => id)]);
      for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync())
        if (!kept.has(identifier)) await Notifications.cancelScheduledNotificationAsync(identifier);

      // Both systems replace a pending one of the same identifier.
      for (const { id, atMs, title, body, target } of notifications) {
        await Notifications.scheduleNotificationAsync({
          identifier: id,
          content: { title, body, sound: true, data: { target: JSON.stringify(target) } },
          trigger: {
            type: Notifications.SchedulableTriggerInputTypes.DATE,
            date: Math.max(atMs, Date.now() + SOONEST_MS),
            channelId: CHANNEL,
          },
        });
      }
    },
    async clear() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },
    watchTaps(listener) {
      function take(response: Notifications.NotificationResponse | null): void {
        const data = v.safeParse(DataSchema, response?.notification.request.content.data);
        if (!data.success) return;
        Notifications.clearLastNotificationResponse();
        listener(data.output.target);
      }
      take(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(take);
      return () => subscription.remove();
    },
  };
}
