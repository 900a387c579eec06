// Who may call each route. A row is `[route, statuses, request?]`, and a route that serves several
// kinds of record has a row for each. `request(scene)` gives the `params`, `query` and `body`
// that name the owner's records.
import { addDays } from '#rules/calendar';
import { TEST_TOKENS } from '#rules/testCards';
import { COLLECTOR, photoForm } from './dayInCare.js';
import { CARE_DATE, CONTACT, ENROLLMENT, PASSWORD, TODDLER_BIRTH_DATE } from './fixtures.js';

const statuses = (owner, otherParent, staff, otherStaff, nobody = 401) => ({
  nobody,
  otherStaff,
  otherParent,
  staff,
  owner,
});

const everyone = (ok) => statuses(ok, ok, ok, ok, ok);
const signedIn = (ok = 200) => statuses(ok, ok, ok, ok);
const anyParent = (ok = 200) => statuses(ok, ok, 403, 403);
const anyStaff = (ok = 200) => statuses(403, 403, ok, ok);
const ownerOnly = (ok = 200) => statuses(ok, 404, 403, 403);
const ownStaffOnly = (ok = 200) => statuses(403, 403, ok, 404);
const bothSides = (ok = 200, refusal = 404) => statuses(ok, refusal, ok, refusal);

const withId = (name) => (scene) => ({ params: { id: scene[name].id } });
const withBody = (body) => () => ({ body });
const near = () => ({ query: { lat: 38.86, lng: -76.98 } });

const newChild = { name: 'Sample', birth_date: TODDLER_BIRTH_DATE, emergency_contacts: [CONTACT] };

let daysUsed = 0;
const freeSlot = () => ({
  date: addDays(CARE_DATE, daysUsed++ % 80),
  start_time: '09:00',
  end_time: '12:00',
});

export const newHold = async ({ parent, center }) => (await parent.hold(center, freeSlot())).body;
export const newBooking = ({ parent, center }) => parent.book(center, freeSlot());

const enrollmentOf = ({ child, center }) => ({ params: { id: child.id, center_id: center.id } });
const threadOf = ({ parent, center }) => ({ center_id: center.id, parent_id: parent.profile.id });
const photoOf = (field, name) => async (scene) => ({
  body: await photoForm({ [field]: scene[name].id }),
});
const uploaded = (user, field, name) => async (scene) => ({
  params: await scene[user].ok.post('/media', (await photoOf(field, name)(scene)).body),
});

// prettier-ignore
export const ROUTES = [
  ['GET /', everyone(302)],
  ['GET /app', everyone(302)],
  ['GET /app/*', everyone(200), () => ({ params: { '*': '' } })],
  ['GET /health', everyone(200)],
  ['GET /config', everyone(200)],
  ['GET /openapi.json', everyone(200)],

  ['POST /auth/sign-up', everyone(409), ({ parent }) => ({
    body: { full_name: 'Sample', email: parent.profile.email, password: PASSWORD },
  })],
  ['POST /auth/sign-in', everyone(401), ({ parent }) => ({
    body: { email: parent.profile.email, password: 'not the password' },
  })],
  ['GET /me', signedIn()],
  ['GET /me/centers', anyParent()],
  ['GET /me/places', anyParent()],
  ['POST /me/places', anyParent(201), withBody({ label: 'Work', lat: 1, lng: 1 })],
  ['DELETE /me/places/:id', ownerOnly(204), withId('place')],
  ['GET /me/payment-methods', anyParent()],
  ['DELETE /me/payment-methods/:id', ownerOnly(204), async ({ parent }) => ({
    params: (await parent.ok.get('/me/payment-methods')).items[0],
  })],
  ['GET /me/notifications', signedIn()],
  ['POST /me/notifications/seen', signedIn(204), withBody({ ids: [1] })],
  ['GET /me/reminders', anyParent()],
  ['GET /me/notif-prefs', signedIn()],
  ['PATCH /me/notif-prefs', signedIn(), withBody({ messages: true })],
  ['PUT /me/push-token', signedIn(204), withBody({ push_token: null })],
  ['GET /me/deletion', signedIn()],

  ['GET /places', signedIn(), () => ({ query: { q: 'Washington' } })],
  ['GET /places/cities', signedIn(), near],
  ['GET /centers', signedIn(), near],
  ['GET /centers', statuses(200, 404, 404, 404), ({ child }) => ({
    query: { ...near().query, child_id: child.id, ...freeSlot() },
  })],
  ['GET /centers/pins', statuses(200, 404, 404, 404), ({ child }) => ({
    query: { south: 38, north: 39, west: -77, east: -76, child_id: child.id, ...freeSlot() },
  })],
  ['GET /centers/:id', signedIn(), withId('center')],
  ['GET /centers/:id/photos', signedIn(), withId('center')],
  ['GET /centers/:id/availability', ownerOnly(), ({ center, child }) => ({
    params: center,
    query: { child_id: child.id, date: CARE_DATE },
  })],
  ['GET /centers/:id/alternatives', ownerOnly(), ({ center, child }) => ({
    params: center,
    query: { child_id: child.id, ...freeSlot() },
  })],

  ['GET /children', anyParent()],
  ['POST /children', anyParent(201), withBody(newChild)],
  ['GET /children/:id', ownerOnly(), withId('child')],
  ['PATCH /children/:id', ownerOnly(), ({ child }) => ({ params: child, body: {} })],
  ['DELETE /children/:id', ownerOnly(204), async ({ parent }) => ({ params: await parent.addChild() })],
  ['GET /children/:id/usual-pickup-persons', ownerOnly(), withId('child')],
  ['GET /children/:id/enrollments/:center_id', ownerOnly(), enrollmentOf],
  ['PUT /children/:id/enrollments/:center_id', ownerOnly(), (scene) => ({
    ...enrollmentOf(scene),
    body: { ...ENROLLMENT, pickup_persons: [COLLECTOR] },
  })],

  ['POST /bookings', ownerOnly(201), ({ center, child }) => ({
    body: { center_id: center.id, child_id: child.id, ...freeSlot() },
  })],
  ['POST /checkouts', ownerOnly(201), ({ center, child }) => ({
    body: { center_id: center.id, child_ids: [child.id], ...freeSlot() },
  })],
  ['GET /checkouts/:id', ownerOnly(), ({ booking }) => ({ params: { id: booking.checkout_id } })],
  ['GET /bookings', anyParent()],
  ['GET /bookings/:id', ownerOnly(), withId('booking')],
  ['POST /bookings/:id/pay', ownerOnly(), async (scene) => ({
    params: await newHold(scene),
    body: { payment_token: TEST_TOKENS.approve },
  })],
  ['POST /bookings/:id/cancel', ownerOnly(), async (scene) => ({ params: await newBooking(scene) })],

  ['GET /staff/today', anyStaff()],
  ['GET /staff/rooms', anyStaff()],
  ['PATCH /rooms/:id', ownStaffOnly(), ({ center }) => ({ params: center.rooms[0], body: { capacity: 40 } })],
  ['POST /staff/scan', statuses(403, 403, 200, 409), ({ booking }) => ({ body: { qr_token: booking.qr_token } })],
  ['GET /staff/bookings/:id', ownStaffOnly(), withId('booking')],
  ['GET /staff/bookings/:id', ownStaffOnly(404), withId('hold')],
  ['GET /staff/enrollments/:id', ownStaffOnly(), withId('enrollment')],
  ['POST /staff/enrollments/:id/accept', ownStaffOnly(), ({ enrollment }) => ({ params: enrollment, body: {} })],
  ['POST /bookings/:id/check-in', ownStaffOnly(), ({ booking }) => ({
    params: booking,
    body: { qr_token: booking.qr_token },
  })],
  ['GET /bookings/:id/handovers', bothSides(), withId('booking')],
  ['GET /bookings/:id/updates', bothSides(), withId('booking')],
  ['POST /bookings/:id/updates', ownStaffOnly(201), ({ booking }) => ({ params: booking, body: { type: 'meal' } })],

  ['GET /media/:key/link', bothSides(200, 403), (scene) => ({ params: { key: scene.carePhoto } })],
  ['GET /media/:key/link', bothSides(200, 403), (scene) => ({ params: { key: scene.portrait } })],
  ['GET /media/:key/link', signedIn(), uploaded('staff', 'center_id', 'center')],
  ['GET /media/:key/file', everyone(403), (scene) => ({ params: { key: scene.carePhoto } })],
  ['POST /media', ownStaffOnly(201), photoOf('booking_id', 'booking')],
  ['POST /media', ownStaffOnly(201), photoOf('center_id', 'center')],
  ['POST /media', ownerOnly(201), photoOf('child_id', 'child')],
  ['DELETE /media/:key', statuses(204, 404, 404, 404), uploaded('parent', 'child_id', 'child')],
  ['DELETE /media/:key', statuses(404, 404, 204, 404), uploaded('staff', 'center_id', 'center')],
  ['DELETE /media/:key', signedIn(404), (scene) => ({ params: { key: scene.carePhoto } })],

  // Another parent who names the center reaches a thread of their own.
  ['GET /messages', statuses(200, 200, 200, 404), (scene) => ({ query: threadOf(scene) })],
  ['POST /messages', statuses(201, 201, 201, 404), (scene) => ({ body: { ...threadOf(scene), body: 'Hi' } })],
  ['GET /messages/threads', signedIn()],
  ['GET /messages/unread', signedIn()],
  ['POST /messages/:id/read', bothSides(204), withId('message')],
];

/** These change who the callers are or end the stay, so each gets a scene of its own. */
// prettier-ignore
export const FINAL_ROUTES = [
  ['POST /bookings/:id/check-out', ownStaffOnly(), ({ booking }) => ({
    params: booking,
    body: { qr_token: booking.qr_token, collected_by: COLLECTOR.name },
  })],
  ['PATCH /me', signedIn(), withBody({ full_name: 'Renamed' })],
  ['POST /me/password', signedIn(204), withBody({ current_password: PASSWORD, new_password: 'another password' })],
  ['POST /auth/sign-out', signedIn(204)],
  ['POST /me/deletion', statuses(409, 200, 200, 200)],
];
