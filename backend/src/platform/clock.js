/** The only source of time. Tests hand in their own; no route or setting moves it. */
export const systemClock = { now: () => Date.now() };
