import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import * as Expo from 'expo-notifications';
import { Platform } from 'react-native';
import { z } from 'zod';
import { obtainPermission } from '../phone-permission';
import type { DatedNotification, Notifications } from './notifications';

const CHANNEL_ID = 'missed-entries';
const ANDROID_12 = 31;

const dayPeriodSchema = z.object({ periodId: z.int(), date: z.iso.date() });

// Without a handler, nothing shows while the app is open.
Expo.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
});

type Request = Expo.NotificationRequestInput;

const requestOf = ({ at, title, body, dayPeriod }: DatedNotification): Request => ({
  identifier: `${dayPeriod.periodId}-${dayPeriod.date}`,
  content: { title, body, sound: true, data: { ...dayPeriod } },
  trigger: { type: Expo.SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL_ID },
});

const openAlarmSettings = () =>
  startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
    data: `package:${Constants.expoConfig?.android?.package ?? ''}`,
  });

export const phoneNotifications: Notifications = {
  async nameChannel(name) {
    if (Platform.OS !== 'android') return;

    await Expo.setNotificationChannelAsync(CHANNEL_ID, {
      name,
      importance: Expo.AndroidImportance.DEFAULT,
    });
  },

  isAllowed: async () => (await Expo.getPermissionsAsync()).granted,

  async askPermission() {
    await obtainPermission(Expo.getPermissionsAsync, () =>
      Expo.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
    );
  },

  // Scheduling replaces one with the same identifier, so no moment passes with none pending.
  async schedule(notifications) {
    const requests = notifications.map(requestOf);
    const wanted = new Set(requests.map(({ identifier }) => identifier));
    const pending = await Expo.getAllScheduledNotificationsAsync();
    const stale = pending.filter(({ identifier }) => !wanted.has(identifier));

    await Promise.all(
      stale.map(({ identifier }) => Expo.cancelScheduledNotificationAsync(identifier)),
    );
    await Promise.all(requests.map((request) => Expo.scheduleNotificationAsync(request)));
  },

  onTap(listener) {
    function takeTap(response: Expo.NotificationResponse | null) {
      const { data: dayPeriod } = dayPeriodSchema.safeParse(
        response?.notification.request.content.data,
      );
      Expo.clearLastNotificationResponse();
      if (dayPeriod) listener(dayPeriod);
    }

    const subscription = Expo.addNotificationResponseReceivedListener(takeTap);
    takeTap(Expo.getLastNotificationResponse());
    return () => subscription.remove();
  },

  openExactTimeSettings:
    Platform.OS === 'android' && Platform.Version >= ANDROID_12 ? openAlarmSettings : null,
};
