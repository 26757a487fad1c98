import type { MidiSong } from '../../midi/types';
import type { Names } from '../dialects/types';
import { lettersOf } from './letters';
import { isCaption, isCredit, isNeverSung } from './notSung';
import { isOnNotes, type Melody } from './melody';
import { firstTick, lastTick, type TimedText } from './timedText';

/** A card is a few lines; past this many, a line that looks like a credit is part of the song. */
const MAX_CARD_LINES = 8;
const QUOTED = /^([^"]*)"\s*([^"]+?)\s*"([^"]*)$/;
const BRACKETED = /^\W*?[(<[]\s*(.+?)\s*[)>\]]\W*$/;

/** Reads a card that opens with the title in quotes, with the artist beside it or below it. */
export function namesOnCard([first = '', ...rest]: string[]): Names {
  const [, before = '', title, after = ''] = QUOTED.exec(first.trim()) ?? [];
  if (!title) return {};
  const beside = (after.trim() || before).trim();
  const below = rest[0]?.trim() ?? '';
  const artist = BRACKETED.exec(beside || below)?.[1] ?? (beside || /^\d+$/.exec(below)?.[0]);
  return { title, artist };
}

interface Song {
  midi: MidiSong;
  melody: Melody | null;
  /** The song's title and artist, as far as they are known from elsewhere. */
  names: string[];
}

/** Parts the lines that are sung from the card before them and the credits after them. */
export function withoutCredits(lines: TimedText[], song: Song) {
  const start = cardLength(lines, song);
  const end = Math.max(start, creditsStart(lines, song));
  return {
    card: lines.slice(0, start).flatMap(({ text }) => (isNeverSung(text) ? [] : text)),
    sung: lines.slice(start, end).filter(({ text }) => !isNeverSung(text)),
  };
}

function cardLength(lines: TimedText[], { midi, melody, names }: Song): number {
  const known = names.map(lettersOf).filter(name => name.length >= 3);
  const isEarly = (line: TimedText) =>
    melody
      ? lastTick(line) < melody.entry - midi.ticksPerBeat
      : firstTick(line) < midi.bars.startOf(2);
  const restAfter = (i: number) =>
    lines[i + 1] ? (firstTick(lines[i + 1]!) - lastTick(lines[i]!)) / midi.ticksPerBeat : 0;
  const isNamed = (text: string) => {
    const letters = lettersOf(text);
    return known.some(
      name => letters.includes(name) || (letters.length > 3 && name.includes(letters)),
    );
  };

  let length = 0;
  let hasCard = false;
  let counted = 0;
  for (let i = 0; i < lines.length && counted < MAX_CARD_LINES; i++) {
    const line = lines[i]!;
    const { text } = line;
    if (!isCredit(text) && isNeverSung(text)) {
      if (hasCard && isCaption(text) && isEarly(line)) length = i + 1;
      continue;
    }
    if (melody && !isNeverSung(text) && isOnNotes(line, melody)) break;
    const follows = length === i && hasCard;
    const isSign =
      isCredit(text) ||
      (counted === 0 &&
        /^".*"|^\S[^"]*"[^"]+"$/.test(text) &&
        QUOTED.test(text) &&
        (isEarly(line) || !melody)) ||
      (follows && BRACKETED.test(text) && !recurs(text, lines, i)) ||
      (isNamed(text) &&
        isEarly(line) &&
        (!!melody ||
          follows ||
          restAfter(i) >= 6 ||
          (isNamed(lines[i + 1]?.text ?? '') && !recurs(text, lines, i))));
    // An unknown line between a card and the intro's long rest is the card's last.
    const closesCard =
      hasCard && i - length < 2 && isEarly(line) && restAfter(i) >= 6 && !recurs(text, lines, i);
    if (isSign || closesCard) [length, hasCard] = [i + 1, true];
    if (!isNeverSung(text)) counted++;
  }
  return length;
}

function recurs(text: string, lines: TimedText[], at: number): boolean {
  const letters = lettersOf(text);
  return lines.slice(at + 1).some(line => lettersOf(line.text) === letters);
}

function creditsStart(lines: TimedText[], { melody }: Song): number {
  let start = lines.length;
  for (let i = start - 1; i >= 0 && i >= start - 2; i--) {
    const line = lines[i]!;
    if (melody && !isNeverSung(line.text) && isOnNotes(line, melody)) break;
    if (isCredit(line.text)) start = i;
    if (lines.length - i >= MAX_CARD_LINES) break;
  }
  return start;
}
