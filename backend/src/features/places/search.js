// Typed places are resolved from the verified centers' own addresses. There is no geocoder.
import { unitVector } from '../../platform/geo.js';
import { findCentersByWords, findCities, findCitiesByNearness } from './queries.js';
import { shortForm, toSearchText, wordsOf } from './searchWords.js';

const MOST_WORDS = 12;
const NEAREST_CITIES = 5;

// Five digits that open a longer text are a house number, unless four more follow a dash.
const POSTCODE = /(?:^(?=\d{5}-)|\W)(\d{5})\b/g;
const FLAT = /(\b(apt|apartment|unit|suite|ste)\b\.?|#) *#?\w+/gi;

const joined = (parts, separator) => parts.filter(Boolean).join(separator);

const houseNumberOf = (address) => Number(/^(\d{1,6})[a-z]?,? +\S/i.exec(address)?.[1] ?? 0);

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

function toPlaces(words, centers, text) {
  const cities = areasNamedBy(words, centers, cityLabel);
  const postcodes = areasNamedBy(words, centers, (c) => joined([cityLabel(c), c.postcode], ' '));
  // A long street crosses a city, so the nearest house number comes first.
  const doorsAway = ({ address }) => Math.abs(houseNumberOf(address) - houseNumberOf(text));
  const addresses = centers
    .sort(
      (a, b) =>
        (houseNumberOf(text) && doorsAway(a) - doorsAway(b)) || a.name.localeCompare(b.name),
    )
    .map(({ name, address, city, lat, lng }) => ({
      label: joined([name, address, city], ', '),
      name,
      address: joined([address, city], ', '),
      lat,
      lng,
    }));
  return [...(cities.length > 0 ? cities : postcodes), ...addresses];
}

/** Nobody's home is a center's address, so try its street, and then its postcode. */
function readings(text) {
  const words = wordsOf(text).slice(0, MOST_WORDS);
  const postcode = [...text.matchAll(POSTCODE)].at(-1)?.[1];
  const street = houseNumberOf(text) ? wordsOf(text.replace(FLAT, '')).slice(1, MOST_WORDS) : [];
  if (!postcode) return [words, street];
  return [words, street, [postcode], street.filter((word) => word !== postcode)];
}

const phraseOf = (text) => ` ${wordsOf(text).map(shortForm).join(' ')} `;

/** The cities that an address names after its street, those in a state that it names first. */
async function citiesNamedIn(db, text) {
  const phrase = phraseOf(text.replace(/^\d[^,]*,/, ''));
  const names = (part) => Number(phrase.includes(phraseOf(part)));
  return (await findCities(db))
    .filter(({ city }) => names(city))
    .sort((a, b) => names(b.state) - names(a.state))
    .map((city) => ({ ...city, label: cityLabel(city) }));
}

export async function searchPlaces({ db }, typed) {
  const text = typed.trim();
  for (const words of readings(text)) {
    const centers = words.length > 0 ? await findCentersByWords(db, words) : [];
    if (centers.length > 0) return toPlaces(words, centers, text);
  }
  return citiesNamedIn(db, text);
}

export async function nearestCities({ db }, point) {
  const cities = await findCitiesByNearness(db, unitVector(point), NEAREST_CITIES);
  return cities.map((row) => ({ ...row, label: cityLabel({ city: row.town, state: row.state }) }));
}
