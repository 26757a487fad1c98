/** Scripts that are written without spaces, with about one character to a syllable. */
export const UNSPACED =
  '\\u0e00-\\u0e7f\\u3041-\\u30ff\\u3400-\\u9fff\\uf900-\\ufaff\\uff66-\\uff9f';
/** Those, and Korean. */
export const SYLLABIC = `${UNSPACED}\\uac00-\\ud7af`;
/** The letters of all scripts, for a character class. Older Hermes has no `\p{L}`. */
export const LETTER = `A-Za-z\\u00c0-\\u00d6\\u00d8-\\u00f6\\u00f8-\\u1fff\\uff21-\\uff5a${SYLLABIC}`;

const ANY_LETTER = new RegExp(`[${LETTER}]`);
const NOT_LETTERS = new RegExp(`[^${LETTER}]+`, 'g');
const ANY_UNSPACED = new RegExp(`[${UNSPACED}]`);
const ANY_SYLLABIC = new RegExp(`[${SYLLABIC}]`);

export const isSyllabic = (text: string) => ANY_SYLLABIC.test(text);
export const hasLetter = (text: string) => ANY_LETTER.test(text);
export const isUnspaced = (text: string) => ANY_UNSPACED.test(text);
/** A text's letters alone, in lower case, for comparing two spellings of it. */
export const lettersOf = (text: string) => text.replace(NOT_LETTERS, '').toLowerCase();
export const wordCount = (text: string) => text.match(/\S+/g)?.length ?? 0;

/** The same words, whatever the capitals and a little punctuation. */
export function isSameWording(a: string, b: string): boolean {
  const isAlike = Math.abs(a.length - b.length) <= 4 && a[1]?.toLowerCase() === b[1]?.toLowerCase();
  return isAlike && lettersOf(a) === lettersOf(b);
}
