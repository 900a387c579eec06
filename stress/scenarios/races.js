import assert from 'node:assert/strict';
import { range, SLOTS } from '../rig.js';
import { holding, pay } from '../steps.js';

const RACERS = 25;
const SCARCE = [1, 2, 3, 5];
const ROOMY = Array(5).fill(RACERS);
// With two children a round, a family stays within its six live holds.
const ROUNDS_AT_ONCE = 3;

const capacityOf = (center) => center.rooms[0].capacity;

// Each gives its entries, how many must win, and the refusal that the others must meet.
const CONTESTS = [
  function lastSpots({ families }, center) {
    const entries = families.map((family) => [family, center, [family.children[0]]]);
    return { entries, winners: capacityOf(center), refusal: 'slot_full' };
  },

  function siblings({ families }, center) {
    const entries = families.map((family, index) => [
      family,
      center,
      index % 2 ? family.children : family.children.toReversed(),
    ]);
    return { entries, winners: Math.floor(capacityOf(center) / 2), refusal: 'slot_full' };
  },

  function oneChildEverywhere({ families, centers }) {
    const rivals = families.slice(0, RACERS / ROOMY.length);
    const entries = rivals.flatMap((family) =>
      centers.slice(SCARCE.length).map((center) => [family, center, [family.children[0]]]),
    );
    return { entries, winners: rivals.length, refusal: 'child_already_booked' };
  },
];

async function runRound(rig, { contest, center, slot }) {
  const { entries, winners, refusal } = contest(rig, center);
  const outcomes = await Promise.all(
    entries.map(async ([family, ...choice]) => {
      const { kind, body } = await holding(rig, family, ...choice, slot)();
      return kind === 'ok' ? (await pay(rig, family, body)).body.status : body.error?.code;
    }),
  );
  const expected = range(RACERS).map((place) => (place < winners ? 'paid' : refusal));
  assert.deepEqual(
    outcomes.sort(),
    expected.sort(),
    `${contest.name} on ${slot.date}: ${outcomes}`,
  );
}

export const races = {
  short: { holds: 450 },
  full: { holds: 10_000 },

  async run(rig, { holds }) {
    await rig.start({ families: RACERS, capacities: [...SCARCE, ...ROOMY] });
    const random = rig.randomFor(0);
    const rounds = SLOTS.slice(0, holds / RACERS).map((slot, index) => ({
      slot,
      contest: CONTESTS[index % CONTESTS.length],
      center: random.pick(rig.centers.slice(0, SCARCE.length)),
    }));
    const waiting = rounds.values();
    await Promise.all(
      range(ROUNDS_AT_ONCE).map(async () => {
        for (const round of waiting) await runRound(rig, round);
      }),
    );
    return `${rounds.length * RACERS} holds over two processes, each race with its exact number of winners`;
  },
};
