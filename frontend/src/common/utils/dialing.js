import { Linking } from 'react-native';

/** A comma makes the dialer pause before an extension, so that it is not dialed as more digits. */
export function dialLink(phone) {
  const parts = phone.replace(/\(0\)/, '').split(/ext|[x#,;]/i);
  const dialed = parts.map((part) => part.replace(/[^\d+]/g, '')).filter(Boolean);
  return `tel:${dialed.join(',')}`;
}

/** A tablet with no dialer refuses. The number is on screen either way. */
export const dial = (phone) => Linking.openURL(dialLink(phone)).catch(() => {});
