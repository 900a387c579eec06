// Every family books, pays, cancels and uploads, over and over, while a scenario breaks things.
import { setTimeout as sleep } from 'node:timers/promises';
import { TEST_TOKENS } from '#rules/testCards';
import { eventually } from '../backend/test/support/eventually.js';
import { SLOTS } from './rig.js';
import { cancel, holding, pay, uploadPhoto } from './steps.js';

const PAUSE_MS = 100;
const { approve, decline, lost, pending } = TEST_TOKENS;
const CARDS = [...Array(9).fill(approve), decline, lost, pending];
// Few enough for families to meet in a room.
const BUSY_SLOTS = SLOTS.slice(0, 200);

const isAnswered = ({ kind }) => kind === 'ok' || kind === 'refused';

export function startTraffic(rig, families = rig.families) {
  let isStopped = false;
  const done = { payments: 0, refunds: 0, uploads: 0 };

  /** Most parents try again after a failure. Some walk away, and leave it to the server. */
  async function persist({ random }, step) {
    for (;;) {
      const answer = await step();
      if (isAnswered(answer) || isStopped || random.fraction() < 0.1) return answer;
      await sleep(PAUSE_MS);
    }
  }

  async function releaseHolds(family) {
    const { kind, body } = await rig.call(family, 'get', '/bookings?when=upcoming&limit=200');
    if (kind !== 'ok') return;
    const holds = body.items.filter(({ status }) => status === 'pending_payment');
    for (const hold of holds) await cancel(rig, family, hold);
  }

  async function book(family) {
    const { random, children } = family;
    const party = random.fraction() < 0.3 ? children : [random.pick(children)];
    const hold = holding(rig, family, random.pick(rig.centers), party, random.pick(BUSY_SLOTS));
    const held = await persist(family, hold);
    if (held.body?.error?.code === 'too_many_holds') await releaseHolds(family);
    if (held.kind !== 'ok') return;

    const card = random.pick(CARDS);
    const paid = await persist(family, () => pay(rig, family, held.body, card));
    if (paid.body?.status === 'paid') done.payments += 1;
    for (const booking of held.body.bookings.filter(() => random.fraction() < 0.7)) {
      const cancelled = await persist(family, () => cancel(rig, family, booking));
      if (cancelled.body?.refund?.status === 'succeeded') done.refunds += 1;
    }
  }

  async function upload(family) {
    const { kind } = await uploadPhoto(rig, family, family.random.pick(family.children));
    if (kind === 'ok') done.uploads += 1;
  }

  const loops = families.map(async (family) => {
    while (!isStopped) {
      await (family.random.fraction() < 0.25 ? upload : book)(family);
      await sleep(PAUSE_MS);
    }
  });

  return {
    /** Resolves once paying, refunding and uploading have each worked again. */
    async flows() {
      const before = { ...done };
      for (const kind of Object.keys(done)) {
        await eventually(() => done[kind] > before[kind] + 1, `${kind} go through`);
      }
    },

    /** Resolves once this many more callers have been told, clearly, to try again. */
    async meetsOutage(count = 5) {
      const { counts } = rig.answers;
      const target = counts.unavailable + count;
      await eventually(() => counts.unavailable >= target, 'callers are told of the outage');
    },

    async stop() {
      isStopped = true;
      await Promise.all(loops);
    },
  };
}
