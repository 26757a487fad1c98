import { isUnspaced, LETTER, SYLLABIC } from './letters';
import { replace, type TimedText } from './timedText';

/* eslint-disable no-control-regex -- damaged and hand-typed files are full of control characters */
const EDITS: [RegExp, string][] = [
  // Bar numbers typed before a tab, and the numbers of a hymn's verses.
  [/\b\d{1,3} *\t/g, ''],
  [/(?<=^|\n) *\d\.\s/g, ''],
  // Who sings, as in {M}, and a maker's signature in brackets.
  [/\{[A-Z]\}|[[(](Kar|Seq|S[iy]nch?ro)[^a-z][^\])\n]*[\])]/g, ''],
  // Signs for a held note.
  [/ ?(\u00ad ?)+|~+/g, ''],
  [new RegExp(`(?<=[${SYLLABIC}])-+`, 'g'), ''],
  [/[\x00-\x08\x0b-\x1f\x7f-\x9f\ufeff\ufffd]+/g, ''],
  // An underscore pads a line or ties two words on one note.
  [/[_＿\t\u00a0\u3000]+/g, ' '],
  // Count-ins and ornaments.
  [/(?<=^|\s)[-–—.*=°·•#>+|]+(?=\s|$)/g, ''],
  [/\*+|={2,}|-{3,}/g, ' '],
  [/[.…]{4,}/g, '...'],
  [/ {2,}/g, ' '],
  [/ (?=,)/g, ''],
];
/* eslint-enable no-control-regex */

const RUBY = /\[[^\]\n]*\]/g;
const BACKTICK_AS_SPACE = new RegExp(`(?<=[${LETTER}])\`(?![stdm]\\b|ll|re|ve)(?=[A-Z])`, 'g');
/** Beats counted out between the lines, at times with the chord that opens each bar. */
const COUNTED_BEATS = /(?<=^|\s)(?:(?:[A-G][#b]?m?7?|1) )?(?:[1-8] )*[1-8](?=\s|$)/g;
const MIN_COUNTS = 6;

/** Removes what is typed among the words but never sung. */
export function tidy(words: TimedText): TimedText {
  let timed = replace(words, BACKTICK_AS_SPACE, ' ');
  if (isUnspaced(timed.text)) timed = replace(timed, RUBY, '');
  for (const [pattern, replacement] of EDITS) timed = replace(timed, pattern, replacement);
  const countsBeats = (timed.text.match(/ 2 3\b/g)?.length ?? 0) >= MIN_COUNTS;
  return countsBeats ? replace(replace(timed, COUNTED_BEATS, ''), / {2,}/g, ' ') : timed;
}
