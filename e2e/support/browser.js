// What the browser tests and the benchmark share.

export const CHROMIUM = { executablePath: process.env.CHROMIUM_PATH || '/usr/bin/chromium' };

export const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'en-US',
  timezoneId: 'America/New_York',
};

/** Context options for a browser that is signed in as a person, `{token, profile}`. */
export const signedInAs = ({ token, profile }, origin) => ({
  storageState: {
    cookies: [],
    origins: [
      {
        origin,
        localStorage: [
          { name: 'dropcare.token', value: token },
          { name: 'dropcare.cache', value: JSON.stringify({ profile }) },
        ],
      },
    ],
  },
});

/** Context options for a phone that is at a center, and may say so. */
export const near = ({ lat, lng }) => ({
  geolocation: { latitude: lat + 0.003, longitude: lng },
  permissions: ['geolocation'],
});
