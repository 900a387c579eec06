import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import * as Sentry from '@sentry/react-native';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { Provider } from 'react-redux';
import { useServerSettingsQuery } from '../src/api/serviceApi';
import { CrashBoundary } from '../src/features/crashes/CrashBoundary';
import { useCrashReports } from '../src/features/crashes/reporting';
import { openStore } from '../src/redux/openStore';

jest.mock('../src/api/serviceApi');

const SECRETS = ['Zephyrine', 'Kumquats', '4242424242424242', 'sample-session-token'];

function Screen({ crashes }) {
  if (crashes) throw new RangeError(SECRETS.join('\n    at '));
  return null;
}

function Shell({ crashes }) {
  useCrashReports();
  return (
    <CrashBoundary>
      <Screen crashes={crashes} />
    </CrashBoundary>
  );
}

test('the real SDK starts only with a DSN, and sends a crash with no child, card or token data', async () => {
  const received = [];
  const endpoint = createServer(async (request, response) => {
    received.push(await text(request));
    response.end('{}');
  }).listen(0, '127.0.0.1');
  await once(endpoint, 'listening');
  // There is no native transport here, so the SDK falls back on fetch.
  globalThis.fetch = async (url, { body }) => {
    const { status } = await axios.post(url, body, { transformRequest: [] });
    return { status, headers: new Map() };
  };
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const store = await openStore();
  const app = (crashes) => (
    <Provider store={store}>
      <Shell crashes={crashes} />
    </Provider>
  );

  try {
    useServerSettingsQuery.mockReturnValue({ data: { sentry_dsn: null } });
    render(app(false));
    await act(async () => {});
    expect(Sentry.getClient()).toBeUndefined();

    const sentry_dsn = `http://key@127.0.0.1:${endpoint.address().port}/1`;
    useServerSettingsQuery.mockReturnValue({ data: { sentry_dsn } });
    screen.rerender(app(false));
    await waitFor(() => expect(Sentry.getClient()).toBeDefined());
    Sentry.setUser({ username: SECRETS[0] });
    Sentry.setExtra('state', SECRETS);
    Sentry.addBreadcrumb({ message: SECRETS[3] });
    screen.rerender(app(true));

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    await waitFor(() => expect(received.join()).toContain('"type":"RangeError"'));
    expect(received.join()).toContain('"function":"Screen"');
    expect(SECRETS.filter((secret) => received.join().includes(secret))).toEqual([]);
  } finally {
    await Sentry.close();
    endpoint.close().closeAllConnections();
  }
});
