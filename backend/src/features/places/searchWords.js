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

/** Text as lower-case words with no accents or punctuation. */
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

/** A test of whether a stored search text has every one of the words. */
export function hasWords(words) {
  const spellings = words.map((word, index) => {
    // The K of "K Street" is not the start of Kiddie, but a last word may still be being typed.
    const isWhole = index < words.length - 1 && /^(.{1,2}|\d+)$/.test(word);
    const short = shortForm(word);
    return [isWhole ? ` ${word} ` : ` ${word}`, ...(short === word ? [] : [` ${short} `])];
  });
  return (text) => spellings.every((either) => either.some((word) => text.includes(word)));
}
