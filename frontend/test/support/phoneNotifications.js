// Stands in for expo-notifications. `phone` is what the phone holds, and what its owner answers.
export const phone = {};

export function resetPhone() {
  Object.assign(phone, {
    status: 'undetermined',
    answer: 'denied',
    scheduled: new Map(),
    tapped: null,
  });
}
resetPhone();

export const AndroidImportance = { HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

export const getPermissionsAsync = async () => ({
  status: phone.status,
  granted: phone.status === 'granted',
  canAskAgain: phone.status !== 'denied',
});

export const requestPermissionsAsync = jest.fn(() => {
  phone.status = phone.answer;
  return getPermissionsAsync();
});

export const getDevicePushTokenAsync = jest.fn(async () => ({ data: 'sample-push-token' }));

export async function scheduleNotificationAsync(request) {
  phone.scheduled.set(request.identifier, request);
}

export const getAllScheduledNotificationsAsync = async () => [...phone.scheduled.values()];
export const cancelScheduledNotificationAsync = async (id) => void phone.scheduled.delete(id);

export const getLastNotificationResponse = () =>
  phone.tapped && { notification: { request: phone.tapped } };
export const clearLastNotificationResponse = () => void (phone.tapped = null);
export const addNotificationResponseReceivedListener = () => ({ remove() {} });

export const setNotificationHandler = jest.fn();
export const setNotificationChannelAsync = jest.fn();
export const dismissAllNotificationsAsync = jest.fn();
