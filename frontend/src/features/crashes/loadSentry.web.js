// A file of its own, fetched only when the server names a DSN.
export const loadSentry = () => import('@sentry/react-native');
