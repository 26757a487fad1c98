/** Scripts that are written without spaces, with about one character to a syllable. */
export const UNSPACED =
  '\\u0e00-\\u0e7f\\u3041-\\u30ff\\u3400-\\u9fff\\uf900-\\ufaff\\uff66-\\uff9f';
/** The letters of all scripts, for a character class. Older Hermes has no `\p{L}`. */
export const LETTER = `A-Za-z\\u00c0-\\u00d6\\u00d8-\\u00f6\\u00f8-\\u1fff\\uac00-\\ud7af\\uff21-\\uff5a${UNSPACED}`;

const ANY_LETTER = new RegExp(`[${LETTER}]`);
const NOT_LETTERS = new RegExp(`[^${LETTER}]+`, 'g');
const ANY_UNSPACED = new RegExp(`[${UNSPACED}]`);

export const hasLetter = (text: string) => ANY_LETTER.test(text);
export const isUnspaced = (text: string) => ANY_UNSPACED.test(text);
/** A text's letters alone, in lower case, for comparing two spellings of it. */
export const lettersOf = (text: string) => text.replace(NOT_LETTERS, '').toLowerCase();
export const wordCount = (text: string) => text.match(/\S+/g)?.length ?? 0;
