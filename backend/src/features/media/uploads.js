import { LIMITS } from '#rules/limits';
import { invalid } from '../../platform/errors.js';
import { photoRefusal } from './refusal.js';

// Room for the boundaries and the field around the file.
const ENVELOPE_BYTES = 16 * 1024;

export const UPLOAD_LIMITS = { fileSize: LIMITS.uploadBytes, files: 1, fields: 5, fieldSize: 200 };

const tooLarge = () => photoRefusal('too_large', 413);

function refuseUnreadable() {
  throw invalid({ file: 'The upload was cut short or malformed. Try again.' });
}

async function* chunksOf(file) {
  try {
    // Left open if the disk refuses it, so that the rest can still be discarded.
    yield* file.iterator({ destroyOnReturn: false });
  } catch {
    if (!file.truncated) refuseUnreadable();
  }
  if (file.truncated) throw tooLarge();
}

/** A multipart request's `fields`, and the `chunks` of its file as they arrive. */
export async function openUpload(request) {
  if (Number(request.headers['content-length']) > LIMITS.uploadBytes + ENVELOPE_BYTES) {
    throw tooLarge();
  }
  const part = request.isMultipart() && (await request.file().catch(refuseUnreadable));
  if (!part) throw invalid({ file: 'Send the photo as the multipart field "file".' });
  return {
    fields: part.fields,
    chunks: chunksOf(part.file),
    // An unread file would stall the sender, who then never sees the refusal.
    discard: () => part.file.resume(),
  };
}
