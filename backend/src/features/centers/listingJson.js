// Writing its JSON is a fifth of a search's work, and most of that JSON is the same every time.
// So a center keeps that part, already written, as `fixed_json`.
import { record } from '../../platform/http/shapes.js';
import { jsonWriter } from '../../platform/http/jsonWriter.js';
import { fixedFields, searchedFields } from './shapes.js';

const writeFixed = jsonWriter(record(fixedFields));
const writeSearched = jsonWriter(record(searchedFields));

/** An object's JSON that is left open for more fields. */
export const toFixedJson = (center) => `${writeFixed(center).slice(0, -1)},`;

const writeListing = (listing) => listing.fixed_json + writeSearched(listing).slice(1);

export const writeListings = ({ items, next_cursor }) =>
  `{"items":[${items.map(writeListing).join(',')}],"next_cursor":${JSON.stringify(next_cursor)}}`;
