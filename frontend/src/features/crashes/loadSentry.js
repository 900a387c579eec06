// Required when needed, so that an app with no DSN never runs it.
export const loadSentry = async () => require('@sentry/react-native');
