import type { Voice } from '../dialects/types';
import { countOf, shareOf, sumOf } from '../stats';
import { hasLetter, isSyllabic, isUnspaced, LETTER, wordCount } from './letters';

/** No language's words average this many letters, so the spaces must be missing. */
const IMPOSSIBLE_WORD_LENGTH = 11;
const TRAILING_HYPHEN = new RegExp(`(?<=[${LETTER}'])[-\\u00ad=]+ *$`);
const LEADING_HYPHEN = new RegExp(`^ *-(?=[${LETTER}])`);
const ENDS_IN_LETTER = new RegExp(`[${LETTER}]$`);
const STARTS_WITH_LETTER = new RegExp(`^[${LETTER}]`);

/** Brings a file's own way of parting lines, words and syllables to plain breaks and spaces. */
export function mendSpacing(voice: Voice): Voice {
  const pieces = voice.filter(({ text }) => text !== '');
  const sung = pieces.filter(({ text }) => hasLetter(text));
  const whole = pieces.map(({ text }) => text).join('');
  const hasBreaks = countOf(pieces, ({ text }) => text.includes('\n')) >= sung.length / 3;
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
  return joinHyphens(isPadded ? edited(pieces, text => text.replace(/^ /, '')) : pieces);
}

function edited(pieces: Voice, edit: (text: string) => string): Voice {
  return pieces.map(({ tick, text }) => ({ tick, text: edit(text) }));
}

/** Hyphens are dropped where they are how the file joins syllables, and kept where they are spelling. */
function joinHyphens(pieces: Voice): Voice {
  const hyphens = countOf(
    pieces,
    ({ text }) =>
      text.search(/[-\u00ad=]/) >= 0 && (TRAILING_HYPHEN.test(text) || LEADING_HYPHEN.test(text)),
  );
  if (hyphens === 0) return pieces;
  const bareJoins = sumOf(pieces, ({ text }, i) =>
    Number(ENDS_IN_LETTER.test(text) && STARTS_WITH_LETTER.test(pieces[i + 1]?.text ?? '')),
  );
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
