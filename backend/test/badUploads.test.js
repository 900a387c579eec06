import assert from 'node:assert/strict';
import { test } from 'node:test';
import { crc32 } from 'node:zlib';
import fc from 'fast-check';
import { plainPicture, upload } from './support/careDay.js';
import { assertRefused } from './support/client.js';
import { JUNK } from './support/junk.js';
import { sharedWorld } from './support/world.js';

const SEED = Number(process.env.SEED ?? 20270308);
const RUNS = Number(process.env.RUNS ?? 100);

const world = await sharedWorld();
const parent = await world.addFamily();
const owner = { child_id: parent.child.id };
const [jpeg, png, webp] = await Promise.all(
  ['jpeg', 'png', 'webp'].map((format) => plainPicture().toFormat(format).toBuffer()),
);

function assertAnswered({ status, body }) {
  assert.ok(status === 201 || (status < 500 && body.error.message), JSON.stringify(body));
}

/** One of the originals with a few bytes overwritten, and perhaps cut short. */
const anyDamaged = (...originals) =>
  fc
    .record({
      original: fc.constantFrom(...originals),
      edits: fc.array(fc.tuple(fc.noBias(fc.nat(999)), fc.nat(255)), { maxLength: 4 }),
      kept: fc.oneof(fc.constant(Infinity), fc.noBias(fc.nat(700))),
    })
    .map(({ original, edits, kept }) => {
      const bytes = Buffer.from(original);
      for (const [at, value] of edits) bytes[at % bytes.length] = value;
      return bytes.subarray(0, kept);
    });

const forAny = (arbitrary, send) =>
  fc.assert(
    fc.asyncProperty(arbitrary, async (value) => assertAnswered(await send(value))),
    { seed: SEED, numRuns: RUNS },
  );

test('a tiny file that claims to be an enormous picture is refused undecoded', async () => {
  const hugePng = Buffer.from(png);
  hugePng.writeUInt32BE(50_000, 16);
  hugePng.writeUInt32BE(50_000, 20);
  hugePng.writeUInt32BE(crc32(hugePng.subarray(12, 29)), 29);

  const hugeJpeg = Buffer.from(jpeg);
  const frameHeader = hugeJpeg.indexOf(Buffer.from([0xff, 0xc0]));
  hugeJpeg.writeUInt16BE(60_000, frameHeader + 5);
  hugeJpeg.writeUInt16BE(60_000, frameHeader + 7);

  for (const bomb of [hugePng, hugeJpeg]) {
    assertRefused(await upload(parent, owner, bomb), 'too_many_pixels', 400);
  }
});

test('a damaged picture is stored or refused, and never fails the server', () =>
  forAny(anyDamaged(jpeg, png, webp), (bytes) => upload(parent, owner, bytes)));

test('a damaged multipart envelope is stored or refused, and never fails the server', () => {
  const part = (disposition) => `--edge\r\nContent-Disposition: form-data; ${disposition}\r\n\r\n`;
  const envelope = Buffer.concat([
    Buffer.from(`${part('name="child_id"')}${owner.child_id}\r\n`),
    Buffer.from(part('name="file"; filename="a.png"')),
    png,
    Buffer.from('\r\n--edge--\r\n'),
  ]);
  return forAny(anyDamaged(envelope), async (body) => {
    const response = await fetch(`${world.url}/media`, {
      method: 'POST',
      body,
      signal: AbortSignal.timeout(30_000),
      headers: {
        authorization: `Bearer ${parent.token}`,
        'content-type': 'multipart/form-data; boundary=edge',
      },
    });
    return { status: response.status, body: await response.json() };
  });
});

test('junk in the fields of an upload never fails the server', async () => {
  for (const junk of JUNK.filter((value) => typeof value === 'string')) {
    for (const field of ['child_id', 'booking_id', 'center_id']) {
      assertAnswered(await upload(parent, { [field]: junk }, png));
    }
    assertAnswered(await upload(parent, { ...owner, [junk]: junk }, png));
  }
});
