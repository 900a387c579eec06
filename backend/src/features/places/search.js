// Typed places are resolved from the verified centers' own addresses. There is no geocoder.
import { metresFrom, unitVector } from '../../platform/geo.js';
import { groupBy, middleOf, readAtlas } from '../centers/atlas.js';
import { hasWords, shortForm, toSearchText, wordsOf } from './searchWords.js';

// Enough to place any one city or postcode, and a bound on what one letter can match.
const MOST_MATCHES = 1000;
const MOST_WORDS = 12;
const NEAREST_CITIES = 5;

// Five digits that open a longer text are a house number, unless four more follow a dash.
const POSTCODE = /(?:^(?=\d{5}-)|\W)(\d{5})\b/g;
const FLAT = /(\b(apt|apartment|unit|suite|ste)\b\.?|#) *#?\w+/gi;

const joined = (parts, separator) => parts.filter(Boolean).join(separator);

const houseNumberOf = (address) => Number(/^(\d{1,6})[a-z]?,? +\S/i.exec(address)?.[1] ?? 0);

const cityLabel = ({ city, state }) => joined([city, state], ', ');

const postcodeLabel = (center) => joined([cityLabel(center), center.postcode], ' ');

const inAlphabet = new Intl.Collator('en').compare;

/** The `centers` under each label, placed at their middle. The largest group comes first. */
const toAreas = (centers, labelOf) =>
  groupBy(centers, labelOf)
    .map((members) => ({ label: labelOf(members[0]), members, ...middleOf(members) }))
    .sort((a, b) => b.members.length - a.members.length || (a.label < b.label ? -1 : 1));

const areasNamedBy = (words, centers, labelOf) =>
  toAreas(centers, labelOf).filter(({ label }) => {
    const text = toSearchText(label);
    return words.every((word) => text.includes(` ${word}`));
  });

function toAddresses(centers, houseNumber) {
  // A long street crosses a city, so the nearest house number comes first.
  const doorsAway = ({ address }) => Math.abs(houseNumberOf(address) - houseNumber);
  return centers
    .sort((a, b) => (houseNumber && doorsAway(a) - doorsAway(b)) || inAlphabet(a.name, b.name))
    .map(({ name, address, city, lat, lng }) => ({
      label: joined([name, address, city], ', '),
      name,
      address: joined([address, city], ', '),
      lat,
      lng,
    }));
}

function toPlaces(words, centers, text) {
  const cities = areasNamedBy(words, centers, cityLabel);
  const areas = cities.length > 0 ? cities : areasNamedBy(words, centers, postcodeLabel);
  return [...areas, ...toAddresses(centers, houseNumberOf(text))];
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
function citiesNamedIn(atlas, text) {
  const phrase = phraseOf(text.replace(/^\d[^,]*,/, ''));
  const names = (part) => Number(phrase.includes(phraseOf(part)));
  const inCities = atlas.filter(({ city }) => city);
  return toAreas(inCities, cityLabel)
    .filter(({ members }) => names(members[0].city))
    .sort((a, b) => names(b.members[0].state) - names(a.members[0].state));
}

export async function searchPlaces({ db }, typed) {
  const atlas = await readAtlas(db);
  const text = typed.trim();
  for (const words of readings(text).filter((words) => words.length > 0)) {
    const matches = hasWords(words);
    const centers = atlas.filter(({ search_text }) => matches(search_text));
    if (centers.length > 0) return toPlaces(words, centers.slice(0, MOST_MATCHES), text);
  }
  return citiesNamedIn(atlas, text);
}

export async function nearestCities({ db }, point) {
  const here = unitVector(point);
  const nearer = (metres, center) => Math.min(metres, metresFrom(here, center));
  // A center that names no city stands for itself.
  const townLabel = ({ city, name, state }) => cityLabel({ city: city || name, state });
  return toAreas(await readAtlas(db), townLabel)
    .map(({ members, ...town }) => ({
      centers: members.length,
      metres: members.reduce(nearer, Infinity),
      ...town,
    }))
    .sort((a, b) => a.metres - b.metres)
    .slice(0, NEAREST_CITIES);
}
