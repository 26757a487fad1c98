import type { Voice } from '../dialects/types';
import { countOf, sampleOf, shareOf } from '../stats';
import { hasLetter, isSyllabic, isUnspaced, LETTER, wordCount } from './letters';

/** No language's words average this many letters, so the spaces must be missing. */
const IMPOSSIBLE_WORD_LENGTH = 11;
const SAMPLE_SIZE = 48;
const HYPHEN = /[-\u00ad=]/;
const TRAILING_HYPHEN = new RegExp(`(?<=[${LETTER}'])[-\\u00ad=]+ *$`);
const LEADING_HYPHEN = new RegExp(`^ *-(?=[${LETTER}])`);
const ENDS_IN_LETTER = new RegExp(`[${LETTER}]$`);
const STARTS_WITH_LETTER = new RegExp(`^[${LETTER}]`);

/** Brings a file's own way of parting lines, words and syllables to plain breaks and spaces. */
export function mendSpacing(voice: Voice): Voice {
  const pieces = voice.filter(({ text }) => text !== '');
  const sung = sampleOf(pieces, SAMPLE_SIZE).filter(({ text }) => hasLetter(text));
  const whole = pieces.map(({ text }) => text).join('');
  const hasBreaks = whole.split('\n').length > pieces.length / 4;
  const isPhrase = (text: string) => (isUnspaced(text) ? text.length >= 8 : wordCount(text) >= 3);

  if (!hasBreaks && shareOf(sung, ({ text }) => isPhrase(text)) > 0.5) {
    return edited(pieces, text => `${text}\n`);
  }
  const lacksSpaces =
    !isSyllabic(whole) && whole.length > IMPOSSIBLE_WORD_LENGTH * wordCount(whole);
  if (lacksSpaces) return joinHyphens(edited(pieces, text => `${text.replace(/ -$/, '-')} `));
  // Where every event starts with a space, only the one after it ends a word.
  const isPadded =
    shareOf(sung, ({ text }) => text.startsWith(' ')) > 0.9 &&
    shareOf(sung, ({ text }) => text.endsWith(' ')) > 0.3;
  const spaced = isPadded ? edited(pieces, text => text.replace(/^ /, '')) : pieces;
  return HYPHEN.test(whole) ? joinHyphens(spaced) : spaced;
}

function edited(pieces: Voice, edit: (text: string) => string): Voice {
  return pieces.map(({ tick, text }) => ({ tick, text: edit(text) }));
}

/** Hyphens are dropped where they are how the file joins syllables, and kept where they are spelling. */
function joinHyphens(pieces: Voice): Voice {
  const hyphens = countOf(
    pieces,
    ({ text }) => HYPHEN.test(text) && (TRAILING_HYPHEN.test(text) || LEADING_HYPHEN.test(text)),
  );
  if (hyphens === 0) return pieces;
  const neighbours = sampleOf(
    pieces.slice(1).map((piece, i) => [pieces[i]!, piece] as const),
    SAMPLE_SIZE,
  );
  const bareJoins =
    pieces.length *
    shareOf(neighbours, ([a, b]) => ENDS_IN_LETTER.test(a.text) && STARTS_WITH_LETTER.test(b.text));
  if (hyphens < bareJoins / 4) return pieces;

  const joined: Voice = [];
  let isWordOpen = false;
  for (const piece of pieces) {
    // A sign on its own, within a word, stands for a held note.
    if (isWordOpen && /^[\s*_~-]*$/.test(piece.text) && !piece.text.includes('\n')) continue;
    const previous = joined[joined.length - 1];
    if (previous && LEADING_HYPHEN.test(piece.text))
      previous.text = previous.text.replace(/ +$/, '');
    const text = piece.text.replace(LEADING_HYPHEN, '').replace(TRAILING_HYPHEN, '');
    joined.push({ tick: piece.tick, text: isWordOpen ? text.replace(/^ +/, '') : text });
    isWordOpen = TRAILING_HYPHEN.test(piece.text);
  }
  return joined;
}
