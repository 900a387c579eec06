// What a family does. Each step notes what the server promised, for the audit to hold it to.
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { TEST_TOKENS } from '#rules/testCards';

export const createPromises = () => ({
  held: new Set(),
  paid: new Set(),
  askedToCancel: new Set(),
  cancelled: new Set(),
  /** How many children each Idempotency-Key asked for. */
  partySizes: new Map(),
  /** By child: the width of the last photo acknowledged. Each upload is wider than the last. */
  photoWidths: new Map(),
});

/** Gives a function that sends the hold, and that can be called again to retry it. */
export function holding(rig, family, center, children, slot) {
  const headers = { 'idempotency-key': randomUUID() };
  const choice = { center_id: center.id, child_ids: children.map(({ id }) => id), ...slot };
  rig.promises.partySizes.set(headers['idempotency-key'], children.length);
  return async () => {
    const answer = await rig.call(family, 'post', '/checkouts', choice, headers);
    if (answer.kind === 'ok') answer.body.bookings.forEach(({ id }) => rig.promises.held.add(id));
    return answer;
  };
}

export async function pay(rig, family, { bookings }, payment_token = TEST_TOKENS.approve) {
  const path = `/bookings/${bookings[0].id}/pay`;
  const answer = await rig.call(family, 'post', path, { payment_token });
  if (answer.body?.status === 'paid') bookings.forEach(({ id }) => rig.promises.paid.add(id));
  return answer;
}

export async function cancel(rig, family, { id }) {
  rig.promises.askedToCancel.add(id);
  const answer = await rig.call(family, 'post', `/bookings/${id}/cancel`);
  if (answer.kind === 'ok') rig.promises.cancelled.add(id);
  return answer;
}

export async function uploadPhoto(rig, family, child) {
  const width = (child.uploads = (child.uploads ?? 0) + 1);
  const picture = sharp({ create: { width, height: 64, channels: 3, background: 'teal' } });
  const form = new FormData();
  form.set('child_id', child.id);
  form.set('file', new Blob([await picture.jpeg().toBuffer()]), 'photo.jpg');
  const answer = await rig.call(family, 'post', '/media', form);
  if (answer.kind === 'ok') rig.promises.photoWidths.set(child.id, width);
  return answer;
}
