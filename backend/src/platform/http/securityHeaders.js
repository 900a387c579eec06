import { OutgoingMessage } from 'node:http';
import helmet from 'helmet';

const originOf = (url) => (url ? [new URL(url).origin.replace('{s}', '*')] : []);

/** Helmet's headers. They are the same on every response, so they are worked out once. */
export function securityHeaders({ mapTileUrl, sentryDsn }) {
  const setHeaders = helmet({
    // Photos are shown by apps on other origins.
    crossOriginResourcePolicy: { policy: 'cross-origin' },
    contentSecurityPolicy: {
      directives: {
        'script-src': ["'self'", "'wasm-unsafe-eval'"],
        'img-src': ["'self'", 'data:', 'blob:', ...originOf(mapTileUrl)],
        'connect-src': ["'self'", 'data:', 'blob:', ...originOf(sentryDsn)],
        // TLS is the proxy's job, and a phone on the same network reaches the demo without it.
        'upgrade-insecure-requests': null,
      },
    },
  });
  const sample = new OutgoingMessage();
  setHeaders({}, sample, () => {});
  return sample.getHeaders();
}
