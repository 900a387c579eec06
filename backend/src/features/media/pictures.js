import { Mutex } from 'async-mutex';
import { PHOTO_EDGE_PIXELS, PHOTO_REFUSALS } from '#rules/careForms';
import { UserError } from '../../platform/errors.js';

// Only these reach a decoder, whatever else the library could read (SVG, TIFF).
const ACCEPTED_SIGNATURE = /^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP)/s;
const HEIC_SIGNATURE = /^.{4}ftyp(he[iv]|m[is]f1)/s;

// A baseline JPEG shrinks as it is decoded. Any other picture may have to be held whole.
const BASELINE_JPEG_PIXELS = 52_000_000;
const OTHER_PIXELS = 13_000_000;

const JPEG_QUALITY = 82;

// One picture at a time bounds the server's memory.
const decoder = new Mutex();

export const photoRefusal = (code, status = 400) =>
  new UserError(status, code, PHOTO_REFUSALS[code], { fields: { file: PHOTO_REFUSALS[code] } });

function refuseAsDamaged() {
  throw photoRefusal('damaged_image');
}

// Loaded at the first upload, which keeps it out of the server's start and idle memory.
async function loadSharp() {
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  return sharp;
}

/** An upload as it is stored: an upright JPEG of bounded size, with no location or other metadata. */
export async function toStoredPhoto(bytes) {
  const signature = bytes.toString('latin1', 0, 12);
  if (HEIC_SIGNATURE.test(signature)) throw photoRefusal('heic');
  if (!ACCEPTED_SIGNATURE.test(signature)) throw photoRefusal('not_an_image');

  const sharp = await loadSharp();
  const image = sharp(bytes, { failOn: 'error', limitInputPixels: false, autoOrient: true });
  const { format, isProgressive, width, height } = await image.metadata().catch(refuseAsDamaged);
  const mostPixels = format === 'jpeg' && !isProgressive ? BASELINE_JPEG_PIXELS : OTHER_PIXELS;
  if (width * height > mostPixels) throw photoRefusal('too_many_pixels');

  return decoder.runExclusive(() =>
    image
      .resize(PHOTO_EDGE_PIXELS, PHOTO_EDGE_PIXELS, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      // Optimizing the coding would hold the whole picture in memory.
      .jpeg({ quality: JPEG_QUALITY, optimizeCoding: false })
      .toBuffer()
      .catch(refuseAsDamaged),
  );
}
