// A browser cannot schedule a notification, so on the web reminders show only in the app.
const unsupported = async () => 'unsupported';
const nothing = async () => null;

export const phoneAlerts = {
  permission: unsupported,
  askPermission: unsupported,
  pushToken: nothing,
  schedule: nothing,
  scheduledIds: async () => [],
  withdraw: nothing,
  dismissShown: nothing,
  onOpen: () => () => {},
};
