/** Letters that Unicode does not split into a base and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
};
const SPECIAL_LETTERS = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');
const APOSTROPHES = /['’‘`´]/g;
const WORD_BREAKS = /[\s\0'"“”«».,;:!?¡¿()[\]{}/\\_–—-]+/;

/** The words of a text without case, accents or punctuation. */
export function wordsOf(text: string): string[] {
  return text
    .replace(APOSTROPHES, "'")
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(SPECIAL_LETTERS, letter => PLAIN_LETTERS[letter]!)
    .split(WORD_BREAKS)
    .filter(Boolean);
}

/** Words between spaces. "L'amore" is found by "amore" and by "lamore". */
export function searchTextOf(text: string): string {
  const words = new Set([...wordsOf(text), ...wordsOf(text.replace(APOSTROPHES, ''))]);
  return ` ${[...words].join(' ')} `;
}

/** Compares as a person would sort: "2" before "10", and "È" with "E". */
export function sortKeyOf(text: string): string {
  return wordsOf(text)
    .join(' ')
    .replace(/\d+/g, digits => digits.padStart(10, '0'));
}
