// The phone's own notifications, which show while the app is closed.
import * as Notifications from 'expo-notifications';

const CHANNEL = 'reminders';

// The open app shows its own banner, so the phone's copy only goes to its list.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: false,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

// Android shows its permission prompt only once there is a channel. On iOS this does nothing.
const createChannel = () =>
  Notifications.setNotificationChannelAsync(CHANNEL, {
    name: 'Reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });

// Android can report `granted` for an app whose notifications are switched off. `status` does not.
function toPermission({ status, granted, canAskAgain }) {
  if (status === 'granted') return 'granted';
  return canAskAgain && !granted ? 'askable' : 'denied';
}

export const phoneAlerts = {
  /** granted, askable, denied or unsupported */
  permission: async () => toPermission(await Notifications.getPermissionsAsync()),

  async askPermission() {
    await createChannel();
    return toPermission(await Notifications.requestPermissionsAsync());
  },

  /** Null in a build with no push credentials, such as Expo Go on Android. */
  pushToken: () =>
    Notifications.getDevicePushTokenAsync().then(
      ({ data }) => data,
      () => null,
    ),

  /** Replaces one with the same `id`. */
  async schedule({ id, at, title, body, data }) {
    await createChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: at,
        channelId: CHANNEL,
      },
    });
  },

  scheduledIds: async () =>
    (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),

  withdraw: (id) => Notifications.cancelScheduledNotificationAsync(id),

  dismissShown: () => Notifications.dismissAllNotificationsAsync(),

  /** Calls `open(data)` on each tap, also the one that started the app. Gives the way to stop. */
  onOpen(open) {
    function handleResponse(response) {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      open(response.notification.request.content.data);
    }
    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
