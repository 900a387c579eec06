import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '#rules/calendar';
import { inTransaction } from '../../platform/context.js';
import { forbidden, found, invalid, notFound } from '../../platform/errors.js';
import { FORMATS } from '../../platform/http/shapes.js';
import { writeMedia } from '../../platform/mediaStore.js';
import { convertPhoto } from './converter.js';
import { withIncomingFile } from './incoming.js';
import {
  deleteMedia,
  findCenterPhotos,
  findMedia,
  insertFile,
  insertMedia,
  ownFile,
} from './queries.js';
import { SUBJECTS } from './subjects.js';

// Far longer than it takes to write a file and commit its row.
const WRITING_MS = HOUR_MS;

const NO_OWNER = { booking_id: null, child_id: null, center_id: null, discard_at: null };

function readSubject(caller, fields) {
  const named = Object.entries(SUBJECTS).filter(([, { field }]) => field in fields);
  if (named.length !== 1) {
    throw invalid({ body: 'Name one of booking_id, child_id and center_id, before the file.' });
  }
  const [[kind, subject]] = named;
  const { field, role } = subject;
  if (caller.role !== role) throw forbidden(`Only a ${role} account can add this kind of photo.`);
  const id = fields[field].value;
  if (typeof id !== 'string' || !FORMATS.uuid.validate.test(id)) {
    throw invalid({ [field]: `${field} ${FORMATS.uuid.problem}.` });
  }
  return { kind, subject, id };
}

/** Stores an upload, `{fields, chunks}`, and gives its key once the file and its row are durable. */
export async function addPhoto(ctx, caller, { fields, chunks }) {
  const { kind, subject, id } = readSubject(caller, fields);
  await subject.admit(ctx, caller, id);
  const photo = await withIncomingFile(ctx, chunks, convertPhoto);

  const key = randomUUID();
  await insertFile(ctx.db, key, ctx.clock.now() + WRITING_MS);
  await writeMedia(ctx.config, key, photo);
  await inTransaction(ctx, async (tx) => {
    const owner = await subject.claim(tx, caller, id, key);
    await insertMedia(tx.db, { ...NO_OWNER, ...owner, key, kind, created_at: tx.clock.now() });
    await ownFile(tx.db, key);
  });
  return { key };
}

export const removePhoto = (ctx, caller, key) =>
  inTransaction(ctx, async (tx) => {
    const media = found(await findMedia(tx.db, key), 'photo');
    await SUBJECTS[media.kind].release(tx, caller, media);
    await deleteMedia(tx.db, key);
  });

export async function listCenterPhotos(ctx, caller, center_id) {
  if (!(await SUBJECTS.center.maySee(ctx, caller, { center_id }))) throw notFound('center');
  return findCenterPhotos(ctx.db, center_id);
}
