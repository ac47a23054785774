import { Platform } from 'react-native';

/** The phone's side of expo-notifications. */
export const notificationCentre = {
  reset() {
    Object.assign(this, {
      pending: new Map(),
      channels: new Map(),
      listeners: new Set(),
      lastResponse: null,
    });
    Object.assign(this, { granted: false, userAllows: true, timesAsked: 0 });
  },
  tap(request) {
    this.lastResponse = { notification: { request } };
    this.listeners.forEach((listener) => listener(this.lastResponse));
  },
};
const centre = notificationCentre;
centre.reset();

export const SchedulableTriggerInputTypes = { DATE: 'date' };
export const AndroidImportance = { DEFAULT: 5 };

export const setNotificationHandler = () => undefined;
export const setNotificationChannelAsync = async (id, channel) => centre.channels.set(id, channel);
export const getPermissionsAsync = async () => ({ granted: centre.granted });

export async function requestPermissionsAsync() {
  if (Platform.OS !== 'android' || centre.channels.size > 0) {
    centre.timesAsked += 1;
    centre.granted = centre.userAllows;
  }
  return getPermissionsAsync();
}

export const getAllScheduledNotificationsAsync = async () => [...centre.pending.values()];
export const cancelScheduledNotificationAsync = async (id) => centre.pending.delete(id);
export const scheduleNotificationAsync = async (request) =>
  centre.pending.set(request.identifier, request);

export const getLastNotificationResponse = () => centre.lastResponse;
export const clearLastNotificationResponse = () => (centre.lastResponse = null);

export function addNotificationResponseReceivedListener(listener) {
  centre.listeners.add(listener);
  return { remove: () => centre.listeners.delete(listener) };
}
