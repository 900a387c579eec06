import { unitVector } from '../../platform/geo.js';
import { toSearchText } from '../places/searchWords.js';

/** A center as it is stored: its own fields, and the columns that are derived from them. */
export const toCenterRow = (center) => ({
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
