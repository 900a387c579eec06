import { injectApi } from './baseApi';

export const { useServerSettingsQuery } = injectApi([], (build) => ({
  serverSettings: build.query({ query: () => '/config' }),
}));
