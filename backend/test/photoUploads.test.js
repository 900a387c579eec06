import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { CENTER_PHOTOS } from '#rules/careForms';
import { LIMITS } from '#rules/limits';
import { careDay, childInCare, plainPicture, upload } from './support/careDay.js';
import { assertRefused } from './support/client.js';

async function storedAs({ parent }, bytes) {
  const { key } = (await upload(parent, { child_id: parent.child.id }, bytes)).body;
  const response = await fetch((await parent.ok.get(`/media/${key}/link`)).url);
  assert.equal(response.headers.get('content-type'), 'image/jpeg');
  assert.equal(response.headers.get('cache-control'), 'no-store');
  return sharp(await response.arrayBuffer()).metadata();
}

test('a photo is turned upright, and loses its location and other metadata', async (t) => {
  const sideways = await plainPicture(60, 40)
    .withExif({ IFD0: { Make: 'Sample' }, IFD3: { GPSLatitude: '38/1 51/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  assert.equal((await sharp(sideways).metadata()).orientation, 6);
  const { width, height, exif, xmp, icc, orientation } = await storedAs(await careDay(t), sideways);
  assert.deepEqual([width, height], [40, 60]);
  assert.deepEqual([exif, xmp, icc, orientation], Array(4).fill(undefined));
});

test('a large PNG or WebP is stored as a JPEG of at most 1600 pixels', async (t) => {
  const day = await careDay(t);
  for (const type of ['png', 'webp']) {
    const bytes = await plainPicture(2000, 1000).toFormat(type).toBuffer();
    const { format, width, height } = await storedAs(day, bytes);
    assert.deepEqual([format, width, height], ['jpeg', 1600, 800]);
  }
});

test('each kind of unusable file gets its own refusal', async (t) => {
  const { parent } = await careDay(t);
  const jpeg = await plainPicture(800, 800).jpeg().toBuffer();
  const bomb = await plainPicture(4000, 4000).png().toBuffer();
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  for (const [bytes, code, status] of [
    ['Shopping list', 'not_an_image', 400],
    ['', 'not_an_image', 400],
    [svg, 'not_an_image', 400],
    ['\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'heic', 400],
    [jpeg.subarray(0, jpeg.length / 2), 'damaged_image', 400],
    [jpeg.subarray(0, 8), 'damaged_image', 400],
    [bomb, 'too_many_pixels', 400],
    [Buffer.concat([jpeg], LIMITS.uploadBytes + 1), 'too_large', 413],
    [Buffer.concat([jpeg], LIMITS.uploadBytes * 2), 'too_large', 413],
  ]) {
    assertRefused(await upload(parent, { child_id: parent.child.id }, bytes), code, status);
  }
  const largest = Buffer.concat([jpeg], LIMITS.uploadBytes);
  assert.equal((await upload(parent, { child_id: parent.child.id }, largest)).status, 201);
});

test('an upload must be multipart, and name exactly one owner', async (t) => {
  const { staff, center, booking } = await childInCare(t);
  for (const response of [
    await staff.post('/media', { center_id: center.id }),
    await staff.post('/media', new FormData()),
    await staff.post('/media', 'torn', { 'content-type': 'multipart/form-data; boundary=x' }),
    await upload(staff, {}),
    await upload(staff, { center_id: 'ours' }),
    await upload(staff, { center_id: center.id, booking_id: booking.id }),
  ]) {
    assertRefused(response, 'invalid_input', 400);
  }
});

test('only the right person can add each kind of photo, however large the file', async (t) => {
  const { world, staff, parent, center, booking, otherStaff } = await childInCare(t);
  const [ofCare, ofChild] = [{ booking_id: booking.id }, { child_id: parent.child.id }];
  const ofCenter = { center_id: center.id };
  const [stranger, neighbor] = [await otherStaff(), await world.addParent()];
  const large = Buffer.alloc(4_000_000);
  for (const [client, owner, status] of [
    [parent, ofCare, 403],
    [parent, ofCenter, 403],
    [staff, ofChild, 403],
    [stranger, ofCare, 404],
    [stranger, ofCenter, 404],
    [neighbor, ofChild, 404],
    [world.nobody, ofCare, 401],
  ]) {
    assert.equal((await upload(client, owner, large)).status, status);
  }
});

test('a center keeps a limited number of photos, even when they arrive at once', async (t) => {
  const { staff, parent, center } = await careDay(t);
  const uploads = await Promise.all(
    Array.from({ length: CENTER_PHOTOS + 2 }, () => upload(staff, { center_id: center.id })),
  );
  const refusals = uploads.map(({ body }) => body.error?.code).filter(Boolean);
  assert.deepEqual(refusals, ['too_many_photos', 'too_many_photos']);
  const { items } = await parent.ok.get(`/centers/${center.id}/photos`);
  assert.equal(items.length, CENTER_PHOTOS);
});

test('a parent’s uploads are rate-limited, and the staff’s are not', async (t) => {
  const { staff, parent } = await careDay(t, { env: { RATE_LIMIT: 'on' } });
  const lastOfMany = async (client) => {
    for (let sent = 0; sent < 60; sent++) await upload(client, {}, '');
    return (await upload(client, {}, '')).status;
  };
  assert.deepEqual([await lastOfMany(parent), await lastOfMany(staff)], [429, 400]);
});
