const SHORT_FORMS = new Map(
  Object.entries({
    avenue: 'ave',
    boulevard: 'blvd',
    drive: 'dr',
    lane: 'ln',
    northeast: 'ne',
    northwest: 'nw',
    place: 'pl',
    road: 'rd',
    saint: 'st',
    southeast: 'se',
    southwest: 'sw',
    street: 'st',
  }),
);

/** Text as lower-case words with no accents or punctuation, so that none is special to LIKE. */
export const wordsOf = (text) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}.'’]/gu, '')
    .match(/[\p{L}\p{N}]+/gu) ?? [];

export const shortForm = (word) => SHORT_FORMS.get(word) ?? word;

/** What is stored to be searched. Each word follows a space, in both its spellings. */
export function toSearchText(...parts) {
  const words = wordsOf(parts.join(' '));
  return ` ${[...new Set([...words, ...words.map(shortForm)])].join(' ')} `;
}
