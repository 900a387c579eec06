import assert from 'node:assert/strict';
import { eventually } from '../../backend/test/support/eventually.js';
import { holdQuietly } from '../apps.js';
import { cancel, pay } from '../steps.js';
import { startTraffic } from '../traffic.js';

export const gatewayTroubles = {
  short: { troubles: ['hangs', 'fails'] },
  full: { troubles: ['hangs', 'fails', 'hangs', 'fails', 'hangs', 'fails'] },

  async run(rig, { troubles }) {
    await rig.start();
    const [witness, ...families] = rig.families;
    const traffic = startTraffic(rig, families);

    for (const gateway of troubles) {
      await traffic.flows();
      const [paid, unpaid] = [await holdQuietly(rig, witness), await holdQuietly(rig, witness)];
      await pay(rig, witness, paid);

      await rig.injectAll({ gateway });
      const [cancelled, paying] = await Promise.all([
        cancel(rig, witness, paid.bookings[0]),
        pay(rig, witness, unpaid),
      ]);
      assert.equal(cancelled.body.refund.status, 'pending');
      assert.equal(paying.body.status, 'pending');

      await rig.injectAll({ gateway: 'slow' });
      const isPaid = async () => (await pay(rig, witness, unpaid)).body.status === 'paid';
      await eventually(isPaid, 'the same booking can be paid for');
    }

    await traffic.flows();
    await traffic.stop();
    return `${troubles.length} × a gateway that hangs or fails, answered as "pending"`;
  },
};
