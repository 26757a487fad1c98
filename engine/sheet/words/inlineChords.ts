import { parseChord } from '../../music/parseChord';
import type { ChordMark } from '../types';
import { isUnspaced } from './letters';
import { replace, type TimedText } from './timedText';

const BRACKETED = /\[([^[\]\n]{1,12})\]|\(([A-G][^()\n]{0,11})\)/g;
/** Fewer could be section labels, such as "[A] Verse", unless their qualities give them away. */
const MIN_PLAIN_CHORDS = 8;

function chordIn([, square, round]: RegExpMatchArray) {
  const reading = /^[A-GN]/.test(square ?? round!) ? parseChord(square ?? round!) : null;
  return reading?.isWhole ? reading.chord : null;
}

/** Lifts out chords that are typed within the words, as in "[D]Tonight". */
export function liftChords(words: TimedText): { words: TimedText; chords: ChordMark[] } {
  const found = [...words.text.matchAll(BRACKETED)].flatMap(match => chordIn(match) ?? []);
  const areChords =
    new Set(found.map(({ root }) => root)).size >= 2 &&
    (found.length >= MIN_PLAIN_CHORDS || found.some(({ quality }) => /^(m|7)/.test(quality)));
  if (!areChords || isUnspaced(words.text)) return { words, chords: [] };

  const chords: ChordMark[] = [];
  const rest = replace(words, BRACKETED, (match, tick) => {
    const chord = chordIn(match);
    if (chord) chords.push({ tick, ...chord });
    return chord ? '' : match[0];
  });
  return { words: rest, chords };
}
