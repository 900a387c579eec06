// Deadlines are the server's, so they count down by its clock even if the phone's is wrong.
let offsetMs = 0;

export const serverNow = () => Date.now() + offsetMs;

export function noteServerTime(header) {
  if (header) offsetMs = Number(header) - Date.now();
}
