// A report is rebuilt from what is known to be safe, rather than searched for what is not.
// An error's message is left out, because it can quote any value: the stack says where it was.
const SCRIPT_FILE = /\.(js|bundle|jsbundle)$/;

const pick = (source, keys) => source && Object.fromEntries(keys.map((key) => [key, source[key]]));

function scrubFrames(frames = []) {
  // A line of a message can be mistaken for a frame, but has no script and line number.
  return frames
    .map((frame) => ({
      ...pick(frame, ['function', 'lineno', 'colno', 'in_app']),
      filename: frame.filename?.split('?')[0],
    }))
    .filter(({ filename, lineno }) => lineno && SCRIPT_FILE.test(filename));
}

const scrubException = ({ type, mechanism, stacktrace }) => ({
  type: /^\w*Error$/.test(type) ? type : 'Error',
  mechanism: pick(mechanism, ['type', 'handled']),
  stacktrace: { frames: scrubFrames(stacktrace?.frames) },
});

/** Sentry's `beforeSend`. Anything but an exception is not sent at all. */
export function scrubReport(event) {
  if (!event.exception?.values) return null;
  return {
    ...pick(event, ['event_id', 'timestamp', 'platform', 'level', 'release', 'dist']),
    ...pick(event, ['environment', 'sdk', 'debug_meta']),
    contexts: {
      os: pick(event.contexts?.os, ['name', 'version']),
      device: pick(event.contexts?.device, ['model']),
    },
    exception: { values: event.exception.values.map(scrubException) },
  };
}
