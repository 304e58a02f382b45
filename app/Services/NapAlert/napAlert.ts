import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { napCountdown } from '../../../modules/nap-countdown';
import type { NapAlert } from './types';

const CHANNEL = 'nap-time';
const PREFIX = 'nap-time:';

/** Android also lists notifications that are not alerts, such as the live countdown. */
const childIdIn = ({ identifier }: Notifications.NotificationRequest): string[] =>
  identifier.startsWith(PREFIX) ? [identifier.slice(PREFIX.length)] : [];

/** Android 13 asks for permission only once a channel exists. */
const nameChannel = async (name: string): Promise<void> => {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name,
    importance: Notifications.AndroidImportance.HIGH,
  });
};

// Without a handler, an alert that comes while the app is open is dropped.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export const napAlert: NapAlert = {
  askPermission: async (channel) => {
    await nameChannel(channel);
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted || !canAskAgain) return;
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  },

  obstacle: async () => {
    if (!(await Notifications.getPermissionsAsync()).granted) return 'blocked';
    return Platform.OS === 'android' && !napCountdown.canScheduleExactAlarms() ? 'inexact' : null;
  },

  openSettingsFor: (obstacle) =>
    obstacle === 'inexact' ? napCountdown.openExactAlarmSettings() : Linking.openSettings(),

  schedule: async ({ childId, at, title, body, channel }) => {
    await nameChannel(channel);
    await Notifications.scheduleNotificationAsync({
      identifier: PREFIX + childId,
      content: { title, body, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: at,
        channelId: CHANNEL,
      },
    });
  },

  cancel: async (childId) => {
    await Notifications.cancelScheduledNotificationAsync(PREFIX + childId);
    await Notifications.dismissNotificationAsync(PREFIX + childId);
  },

  childIds: async () => {
    const scheduled = await Notifications.getAllScheduledNotificationsAsync();
    const delivered = await Notifications.getPresentedNotificationsAsync();
    return [...scheduled, ...delivered.map(({ request }) => request)].flatMap(childIdIn);
  },

  onOpen: (listener) => {
    const report = (response: Notifications.NotificationResponse | null): void => {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      childIdIn(response.notification.request).forEach((childId) => listener(childId));
    };
    report(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(report);
    return () => subscription.remove();
  },
};
