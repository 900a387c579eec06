import { io } from 'socket.io-client';
import { API_URL } from '../constants/server';
import { liveEvents } from './liveEvents';

const RETRY_MS = 3000;

let socket = null;

/** Sends an event if there is a connection. Send it again on the live event `connect`. */
export function sendLive(event, ...args) {
  if (socket?.connected) socket.emit(event, ...args);
}

/** Keeps a socket open, retrying with backoff, until the function that it gives is called. */
export function openSocket(token, { onReconnect, onDrop }) {
  const opened = io(API_URL, {
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
    reconnectionDelayMax: 10_000,
  });
  let mayHaveMissedEvents = false;
  let retry;

  function handleDrop() {
    mayHaveMissedEvents = true;
    onDrop();
    // The library does not retry after the server itself has turned it away.
    if (!opened.active) retry = setTimeout(() => opened.connect(), RETRY_MS);
  }

  opened.onAny(liveEvents.emit);
  opened.on('connect', () => {
    liveEvents.emit('connect');
    if (mayHaveMissedEvents) onReconnect();
  });
  opened.on('disconnect', handleDrop).on('connect_error', handleDrop);
  socket = opened;

  return () => {
    clearTimeout(retry);
    opened.off().close();
  };
}
