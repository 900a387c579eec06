import pino from 'pino';
import { logOutput } from './logOutput.js';

// Drivers attach the failing row to their errors, and a row can hold medical text.
const describeError = ({ name, code, message, stack }) => ({ type: name, code, message, stack });

// The upload parser traces a request's headers, the session among them.
const redact = ['busboyOptions.headers'];

/** JSON lines on standard error, which leaves standard output to a command's own result. */
export const createLog = (level, destination = logOutput) =>
  pino({ level, redact, serializers: { err: describeError } }, destination);
