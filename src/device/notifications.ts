import { openSettings } from 'expo-linking';
import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  clearLastNotificationResponse,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';

import type { Notifications } from '@/contract/notifications';

const channelId = 'morning';

async function nameChannel(name: string): Promise<void> {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(channelId, { name, importance: AndroidImportance.DEFAULT });
}

export const phoneNotifications: Notifications = {
  areAllowed: async () => (await getPermissionsAsync()).granted,

  async askToAllow(topic) {
    // Android 13 shows its prompt only to an app that has a channel.
    await nameChannel(topic);
    return (await requestPermissionsAsync()).granted;
  },

  openSettings,

  async replaceAll(topic, coming) {
    await cancelAllScheduledNotificationsAsync();
    if (coming.length > 0) await nameChannel(topic);
    for (const { at, title, body } of coming) {
      await scheduleNotificationAsync({
        content: { title, body, sound: true },
        trigger: { type: SchedulableTriggerInputTypes.DATE, date: at, channelId },
      });
    }
  },

  onTap(listener) {
    function hear(): void {
      clearLastNotificationResponse();
      listener();
    }
    if (getLastNotificationResponse()) hear();
    const taps = addNotificationResponseReceivedListener(hear);
    return () => taps.remove();
  },
};
