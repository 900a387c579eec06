import { unitVector } from '../../platform/geo.js';
import { toSearchText } from '../places/searchWords.js';

/** A center's own fields and the columns derived from them. The database sets its revision. */
export const toCenterRow = ({ revision, ...center }) => ({
  ...center,
  ...unitVector(center),
  search_text: toSearchText(
    center.name,
    center.address,
    center.city,
    center.state,
    center.postcode,
  ),
  closed_weekdays: JSON.stringify(center.closed_weekdays),
  closed_dates: JSON.stringify(center.closed_dates),
});
