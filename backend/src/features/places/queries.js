import { table } from '../../platform/database/index.js';
import { shortForm } from './searchWords.js';

// Enough to place any one city or postcode, and a bound on what one letter can match.
const MOST_MATCHES = 1000;

export function findCentersByWords(db, words) {
  const query = table('centers')
    .select('name', 'address', 'city', 'state', 'postcode', 'lat', 'lng')
    .whereRaw('verified')
    .limit(MOST_MATCHES);
  for (const [index, word] of words.entries()) {
    // The K of "K Street" is not the start of Kiddie, but a last word may still be being typed.
    const isWhole = index < words.length - 1 && /^(.{1,2}|\d+)$/.test(word);
    const short = shortForm(word);
    query.where((either) => {
      either.whereRaw('search_text LIKE ?', [isWhole ? `% ${word} %` : `% ${word}%`]);
      if (short !== word) either.orWhereRaw('search_text LIKE ?', [`% ${short} %`]);
    });
  }
  return db.all(query);
}

export const findCities = (db) =>
  db.all(
    `SELECT city, state, AVG(lat) AS lat, AVG(lng) AS lng FROM centers
     WHERE verified AND city <> '' GROUP BY city, state ORDER BY COUNT(*) DESC, city, state`,
  );

/** A center that names no city stands for itself. */
export const findCitiesByNearness = (db, vector, limit) =>
  db.all(
    `SELECT CASE WHEN city = '' THEN name ELSE city END AS town, state,
       AVG(lat) AS lat, AVG(lng) AS lng, COUNT(*) AS centers
     FROM centers WHERE verified GROUP BY town, state
     ORDER BY MAX(x * :x + y * :y + z * :z) DESC, town LIMIT :limit`,
    { ...vector, limit },
  );

export const findSavedPlaces = (db, parent_id) =>
  db.all(table('saved_places').where({ parent_id }).orderBy('label'));

export const upsertSavedPlace = (db, place) =>
  db.get(
    table('saved_places')
      .insert(place)
      .onConflict(['parent_id', 'label'])
      .merge(['lat', 'lng'])
      .returning('*'),
  );

export const deleteSavedPlace = (db, parent_id, id) =>
  db.run(table('saved_places').where({ parent_id, id }).delete());
