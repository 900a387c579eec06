// Typed places are resolved from the verified centers' own addresses. There is no geocoder.
import { unitVector } from '../../platform/geo.js';
import { findCentersByWords, findCitiesByNearness } from './queries.js';
import { toSearchText, wordsOf } from './searchWords.js';

const MOST_WORDS = 12;
const NEAREST_CITIES = 5;

const joined = (parts, separator) => parts.filter(Boolean).join(separator);

const cityLabel = ({ city, state }) => joined([city, state], ', ');

/** Groups the centers under each label that the words name, placed at the group's middle. */
function areasNamedBy(words, centers, labelOf) {
  const areas = new Map();
  for (const center of centers) {
    const label = labelOf(center);
    if (!areas.has(label)) areas.set(label, []);
    areas.get(label).push(center);
  }
  const mean = (members, key) => members.reduce((sum, m) => sum + m[key], 0) / members.length;
  return [...areas]
    .filter(([label]) => words.every((word) => toSearchText(label).includes(` ${word}`)))
    .sort(([, a], [, b]) => b.length - a.length)
    .map(([label, members]) => ({ label, lat: mean(members, 'lat'), lng: mean(members, 'lng') }));
}

function toPlaces(words, centers) {
  const cities = areasNamedBy(words, centers, cityLabel);
  const postcodes = areasNamedBy(words, centers, (c) => joined([cityLabel(c), c.postcode], ' '));
  const addresses = centers
    .map(({ name, address, city, lat, lng }) => ({
      label: joined([name, address, city], ', '),
      lat,
      lng,
    }))
    .sort((a, b) => a.label.localeCompare(b.label));
  return [...(cities.length > 0 ? cities : postcodes), ...addresses];
}

/** Nobody's home is a center's address, so try its street, then its postcode, then its town. */
function readings(text) {
  const words = wordsOf(text).slice(0, MOST_WORDS);
  const isNumber = (word) => /^\d+$/.test(word);
  const postcode =
    words.slice(1).findLast((word) => /^\d{5}$/.test(word)) ?? /^\d{5}(?=-)/.exec(text)?.[0];
  const town = wordsOf(text.split(',').slice(1).join(' ')).filter((word) => !isNumber(word));
  const street = isNumber(words[0]) && !/^\d+-\d+$/.test(text) ? words.slice(1) : [];
  return [words, street, postcode ? [postcode] : [], town.slice(0, MOST_WORDS)];
}

export async function searchPlaces({ db }, text) {
  for (const words of readings(text.trim())) {
    const centers = words.length > 0 ? await findCentersByWords(db, words) : [];
    if (centers.length > 0) return toPlaces(words, centers);
  }
  return [];
}

export async function nearestCities({ db }, point) {
  const cities = await findCitiesByNearness(db, unitVector(point), NEAREST_CITIES);
  return cities.map((row) => ({ ...row, label: cityLabel({ city: row.town, state: row.state }) }));
}
