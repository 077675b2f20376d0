/** What the system holds for the app. The owner answers the prompt with `willAllow`. */
export const tray = { granted: false, willAllow: true, scheduled: [], lastTap: null, onTap: null };

export const AndroidImportance = { DEFAULT: 5 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

export const getPermissionsAsync = async () => ({ granted: tray.granted });
export const requestPermissionsAsync = jest.fn(async () => ({
  granted: (tray.granted = tray.willAllow),
}));
export const setNotificationChannelAsync = jest.fn();
export const scheduleNotificationAsync = jest.fn(async (request) => tray.scheduled.push(request));
export const cancelAllScheduledNotificationsAsync = async () => (tray.scheduled = []);

export const getLastNotificationResponse = () => tray.lastTap;
export const clearLastNotificationResponse = () => (tray.lastTap = null);
export function addNotificationResponseReceivedListener(listener) {
  tray.onTap = listener;
  return { remove: () => (tray.onTap = null) };
}
