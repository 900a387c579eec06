// What the socket receives is passed on here, so that a test can emit the same events in process.
const listeners = new Set();

export const liveEvents = {
  /** Gives the function that stops listening. */
  on(event, handle) {
    const listener = { event, handle };
    listeners.add(listener);
    return () => void listeners.delete(listener);
  },

  emit(event, payload) {
    for (const listener of [...listeners]) if (listener.event === event) listener.handle(payload);
  },
};
