import { LIMITS } from '#rules/limits';
import { invalid } from '../../platform/errors.js';
import { photoRefusal } from './pictures.js';

// Room for the boundaries and the field around the file.
const ENVELOPE_BYTES = 16 * 1024;

export const UPLOAD_LIMITS = { fileSize: LIMITS.uploadBytes, files: 1, fields: 5, fieldSize: 200 };

const tooLarge = () => photoRefusal('too_large', 413);

function refuseUnreadable(error) {
  if (error.code === 'FST_REQ_FILE_TOO_LARGE') throw tooLarge();
  throw invalid({ file: 'The upload was cut short or malformed. Try again.' });
}

/** A multipart request's `fields`, and `read`, which gives the bytes of its file. */
export async function openUpload(request) {
  if (Number(request.headers['content-length']) > LIMITS.uploadBytes + ENVELOPE_BYTES) {
    throw tooLarge();
  }
  const part = request.isMultipart() && (await request.file().catch(refuseUnreadable));
  if (!part) throw invalid({ file: 'Send the photo as the multipart field "file".' });
  return {
    fields: part.fields,
    async read() {
      const bytes = await part.toBuffer().catch(refuseUnreadable);
      // The parser does not throw when the limit falls at the very end of a chunk.
      if (part.file.truncated) throw tooLarge();
      return bytes;
    },
    // An unread file would stall the sender, who then never sees the refusal.
    discard: () => part.file.resume(),
  };
}
