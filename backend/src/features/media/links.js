import { createHmac, timingSafeEqual } from 'node:crypto';
import { LINK_MS } from '#rules/careForms';
import { forbidden, found, UserError } from '../../platform/errors.js';
import { FORMATS, toInstant } from '../../platform/http/shapes.js';
import { streamMedia } from '../../platform/mediaStore.js';
import { findLinkSecret, findMedia } from './queries.js';
import { SUBJECTS } from './subjects.js';

const sign = async (db, key, expires) =>
  createHmac('sha256', await findLinkSecret(db))
    .update(`${key} ${expires}`)
    .digest('base64url');

/** A key that does not exist is refused like someone else's, so that neither can be told apart. */
export async function createLink(ctx, caller, key, origin) {
  const media = FORMATS.uuid.validate.test(key) && (await findMedia(ctx.db, key));
  if (!media || !(await SUBJECTS[media.kind].maySee(ctx, caller, media))) {
    throw forbidden('You cannot see this photo.');
  }
  const expires = ctx.clock.now() + LINK_MS;
  const query = new URLSearchParams({ expires, signature: await sign(ctx.db, key, expires) });
  return { url: `${origin}/media/${key}/file?${query}`, expires_at: toInstant(expires) };
}

/** The photo behind a link, as a stream. */
export async function followLink({ db, clock, config }, key, { expires = '', signature = '' }) {
  const given = Buffer.from(signature);
  const expected = Buffer.from(await sign(db, key, expires));
  if (given.length !== expected.length || !timingSafeEqual(given, expected)) {
    throw forbidden('This link is not valid.');
  }
  if (clock.now() >= Number(expires)) {
    throw new UserError(403, 'link_expired', 'This link has expired.');
  }
  // A deleted photo is gone at once, though its file waits for the job.
  found(await findMedia(db, key), 'photo');
  return found(await streamMedia(config, key), 'photo');
}
