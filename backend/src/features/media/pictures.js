// Runs only in the converter's process.
import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import sharp from 'sharp';
import { PHOTO_EDGE_PIXELS } from '#rules/careForms';

// Only these reach a decoder, whatever else the library could read (SVG, TIFF).
const ACCEPTED_SIGNATURE = /^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP)/s;
const HEIC_SIGNATURE = /^.{4}ftyp(he[iv]|m[is]f1)/s;
const SIGNATURE_BYTES = 12;

// A baseline JPEG shrinks as it is decoded. Any other picture may have to be held whole.
const BASELINE_JPEG_PIXELS = 52_000_000;
const OTHER_PIXELS = 13_000_000;

const JPEG_QUALITY = 82;

sharp.cache(false);
// Bookings need the other cores.
sharp.concurrency(1);

async function decode(path) {
  const image = sharp(path, { failOn: 'error', limitInputPixels: false, autoOrient: true });
  const { format, isProgressive, width, height } = await image.metadata();
  const mostPixels = format === 'jpeg' && !isProgressive ? BASELINE_JPEG_PIXELS : OTHER_PIXELS;
  if (width * height > mostPixels) return { refusal: 'too_many_pixels' };

  const photo = await image
    .resize(PHOTO_EDGE_PIXELS, PHOTO_EDGE_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    // Optimizing the coding would hold the whole picture in memory.
    .jpeg({ quality: JPEG_QUALITY, optimizeCoding: false })
    .toBuffer();
  return { photo };
}

/**
 * An uploaded file as it is stored, an upright JPEG of bounded size with no location or other
 * metadata. Gives `{photo}`, or `{refusal}` with the reason's code.
 */
export async function toStoredPhoto(path) {
  const start = await buffer(createReadStream(path, { end: SIGNATURE_BYTES - 1 }));
  const signature = start.toString('latin1');
  if (HEIC_SIGNATURE.test(signature)) return { refusal: 'heic' };
  if (!ACCEPTED_SIGNATURE.test(signature)) return { refusal: 'not_an_image' };
  return decode(path).catch(() => ({ refusal: 'damaged_image' }));
}
