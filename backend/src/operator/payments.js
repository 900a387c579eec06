import Papa from 'papaparse';
import { toInstant } from '../platform/http/shapes.js';
import { printList } from './terminal.js';

const FIELDS = [
  'booking_id',
  'payment_ref',
  'kind',
  'status',
  'amount_cents',
  'currency',
  'created_at',
];

/** Prints the gateway's own record, which can be held against the bookings. */
export async function exportLedger({ gateway }, { json }) {
  const ledger = await gateway.ledger();
  const data = ledger.map((entry) => ({ ...entry, created_at: toInstant(entry.created_at) }));
  if (json) return printList(data, { json });
  // Papa's own pattern lets a formula through if it holds a line break.
  const csv = Papa.unparse(
    { fields: FIELDS, data },
    { escapeFormulae: /^\s*[=+\-@]/, newline: '\n' },
  );
  console.log(csv.trimEnd());
}
