// A family that has left every kind of record, each with a word that appears nowhere else.
import sharp from 'sharp';
import { TEST_TOKENS } from '#rules/testCards';

export const TODAY = { date: '2027-03-08', start_time: '09:00', end_time: '12:00' };

export const CHILD_WORDS = {
  name: 'Zephyrine',
  birth_date: '2025-01-17',
  allergies: 'Kumquats',
  medications: 'Salbutamol',
  conditions: 'Eczema',
  doctor: 'Quillfeather',
};
const CONTACT = { name: 'Marzipan', relation: 'Godmother', phone: '(202) 555-0177' };
export const COLLECTOR = { name: 'Thistlewood', relation: 'Stepuncle', phone: '(202) 555-0178' };
const WORDS = {
  parent: 'Ottoline',
  email: 'ottoline',
  signature: 'Signatrix',
  override: 'Drowned phone',
  update: 'Fingerpainting',
  question: 'Pacifier',
  answer: 'Cubbyhole',
  place: 'Lighthouse',
  pushToken: 'Pushpin',
};

export const FAMILY_WORDS = [CHILD_WORDS, CONTACT, COLLECTOR, WORDS].flatMap(Object.values);

export async function photoForm(subject) {
  const create = { width: 8, height: 8, channels: 3, background: 'teal' };
  const form = new FormData();
  for (const [field, id] of Object.entries(subject)) form.append(field, id);
  form.append('file', new Blob([await sharp({ create }).jpeg().toBuffer()]), 'photo.jpg');
  return form;
}

const upload = async (user, subject) =>
  (await user.ok.post('/media', await photoForm(subject))).key;

/** Leaves the child checked in. */
export async function dayInCare(world) {
  const center = await world.addCenter({ rooms: [{ capacity: 50 }] });
  const staff = await world.addStaff(center);
  const email = `${WORDS.email}-${center.id}@example.com`;
  const parent = await world.addParent({ full_name: WORDS.parent, email });
  const child = await parent.addChild({ ...CHILD_WORDS, emergency_contacts: [CONTACT] });
  const answers = { pickup_persons: [COLLECTOR], signed_name: WORDS.signature };
  const enrollment = await parent.enroll(center, answers);

  const held = await parent.hold(center, TODAY, { 'idempotency-key': child.id });
  const card = { brand: 'Visa', last4: '4242' };
  const { booking } = (await parent.pay(held.body, TEST_TOKENS.approve, { card, save: true })).body;
  const path = `/bookings/${booking.id}`;
  await staff.ok.post(`${path}/check-in`, { override_reason: WORDS.override });

  const portrait = await upload(parent, { child_id: child.id });
  const carePhoto = await upload(staff, { booking_id: booking.id });
  await upload(staff, { booking_id: booking.id });
  await staff.ok.post(`${path}/updates`, {
    type: 'photo',
    media_key: carePhoto,
    text: WORDS.update,
  });
  const message = await parent.ok.post('/messages', { center_id: center.id, body: WORDS.question });
  await staff.ok.post('/messages', { parent_id: parent.profile.id, body: WORDS.answer });
  const place = await parent.ok.post('/me/places', { label: WORDS.place, lat: 38.9, lng: -77 });
  await parent.ok.put('/me/push-token', { push_token: `${WORDS.pushToken}-${child.id}` });
  await parent.ok.patch('/me/notif-prefs', { checkin_reminder: false });

  const checkOut = () =>
    staff.ok.post(`${path}/check-out`, {
      qr_token: booking.qr_token,
      collected_by: COLLECTOR.name,
    });
  const records = { center, child, enrollment, booking, message, place, portrait, carePhoto };
  return { parent, staff, checkOut, ...records };
}
