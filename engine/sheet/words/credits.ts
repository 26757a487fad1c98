import type { MidiSong } from '../../midi/types';
import type { Names } from '../dialects/types';
import { isSameWording } from './letters';
import { isOnNotes, type Melody } from './melody';
import { isCredit, isFiller, isIntroCaption, isNotice, isSignOff } from './notSung';
import { firstTick, lastTick, type TimedText } from './timedText';
import { isBracketed, isNameIn, isProperName, isQuotedTitle } from './titleCard';

/** Past this many lines from either end, what looks like a credit is part of the song. */
const MAX_CREDIT_LINES = 8;
/** Among credits, this many lines in a row may give no sign of what they are. */
const MAX_UNMARKED_LINES = 3;
const LONG_REST_BEATS = 6;

interface Song {
  midi: MidiSong;
  melody: Melody | null;
  names: Names;
}

/** A line, with what its place in the song says about it. */
interface Placed {
  text: string;
  /** It follows the melody's notes. */
  isHeard: boolean;
  /** It comes in the first bars, or before the melody enters. */
  isEarly: boolean;
  /** It stands outside the singing: early, off a known melody, or cut off by a long rest. */
  isOutside: boolean;
  /** A long rest comes within a few lines. */
  isSetApart: boolean;
  /** It is the file's only line. */
  isAlone: boolean;
  recurs: boolean;
}

/**
 * Parts the lines that are sung from the card before them and the credits after them. Losing a
 * sung line is worse than showing a credit, so words alone are never enough: timing must agree.
 */
export function withoutCredits(shown: TimedText[], song: Song) {
  const lines = shown.filter(({ text }) => !isFiller(text) || isIntroCaption(text));
  const start = creditLines(lines, song, opensSong);
  const rest = lines.slice(start).filter(({ text }) => !isIntroCaption(text));
  const end = rest.length - creditLines([...rest].reverse(), song, closesSong);
  return {
    card: lines.slice(0, start).flatMap(({ text }) => (isNotice(text) ? [] : text)),
    sung: rest.slice(0, end).filter(({ text }) => !isNotice(text)),
  };
}

/** `previous` is the credit just before this line, if there is one. */
type Sign = (line: Placed, previous: string | null, names: Names) => boolean;

const opensSong: Sign = (line, previous, { title, artist }) => {
  const { text, isEarly, isOutside, isSetApart, recurs } = line;
  if (isIntroCaption(text)) return true;
  if (line.isAlone) return false;
  if (isCredit(text) || isQuotedTitle(text)) return isOutside || previous !== null;
  if (isNameIn(text, artist)) return isOutside;
  // Many songs open by singing their title.
  if (isNameIn(text, title)) return (isEarly && isSetApart) || (previous !== null && !recurs);
  if (recurs) return false;
  if (previous !== null && (isBracketed(text) || /\b(by|por):?$/i.test(previous))) return true;
  return (
    isEarly && isSetApart && (isProperName(text) || (previous !== null && !/[,!?]/.test(text)))
  );
};

const closesSong: Sign = ({ text, isOutside, isSetApart, isAlone, recurs }, _, { artist }) =>
  (isOutside && !isAlone && isCredit(text)) ||
  (isSetApart && !recurs && (isSignOff(text) || isNameIn(text, artist)));

/** How many lines, from the first given, run up to the last that shows a sign of being a credit. */
function creditLines(lines: TimedText[], song: Song, showsSign: Sign): number {
  let count = 0;
  let judged = 0;
  for (let i = 0; i < lines.length && i - count <= MAX_UNMARKED_LINES; i++) {
    // A channel legend alone is sixteen lines, so notices are not counted.
    const line = isNotice(lines[i]!.text) ? null : placed(lines, i, song);
    if (line && (line.isHeard || ++judged > MAX_CREDIT_LINES)) break;
    const previous = i > 0 && count === i ? lines[i - 1]!.text : null;
    const isSign = line ? showsSign(line, previous, song.names) : takesAlong(lines, count, i, song);
    if (isSign) count = i + 1;
  }
  return count;
}

/** A notice takes the unmarked lines beside it along, unless they are the song's own. */
function takesAlong(lines: TimedText[], from: number, notice: number, song: Song): boolean {
  const isApart = (i: number) => beatsBetween(lines[i]!, lines[i + 1]!, song) >= LONG_REST_BEATS;
  for (let i = from; i < notice; i++) {
    const { isOutside, isEarly, recurs } = placed(lines, i, song);
    if (!isEarly && (!isOutside || recurs || isApart(i))) return false;
  }
  return true;
}

/** The lines may be in either order. */
function beatsBetween(a: TimedText, b: TimedText, { midi }: Song): number {
  return Math.max(firstTick(b) - lastTick(a), firstTick(a) - lastTick(b)) / midi.ticksPerBeat;
}

function placed(lines: TimedText[], at: number, song: Song): Placed {
  const { midi, melody } = song;
  const line = lines[at]!;
  const near = lines.slice(at, at + MAX_UNMARKED_LINES + 1);
  const isSetApart = near
    .slice(1)
    .some((next, i) => beatsBetween(near[i]!, next, song) >= LONG_REST_BEATS);
  const isEarly =
    firstTick(line) < midi.bars.startOf(2) ||
    (melody !== null && lastTick(line) < melody.entry - midi.ticksPerBeat);
  return {
    text: line.text,
    isHeard: melody !== null && isOnNotes(line, melody),
    isEarly,
    isOutside: isEarly || isSetApart || melody !== null,
    isSetApart,
    isAlone: lines.length === 1,
    recurs: lines.some(other => other !== line && isSameWording(other.text, line.text)),
  };
}
