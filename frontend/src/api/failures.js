export const OFFLINE = {
  code: 'offline',
  message: 'You are offline. Check your connection and try again.',
};

const TIMED_OUT = { code: 'timeout', message: 'The server took too long to answer. Try again.' };

/** The one place where a failed request becomes `{status?, code, message, fields?}`. */
export function toFailure({ code, response }) {
  if (response?.data?.error?.message) return { ...response.data.error, status: response.status };
  if (code === 'ETIMEDOUT') return TIMED_OUT;
  if (response?.status === 413) return { code: 'too_large', message: 'That is too large to send.' };
  // No answer, or one from a proxy or a Wi-Fi sign-in page in the server's place.
  return OFFLINE;
}
