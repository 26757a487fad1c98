import type { BarMap } from '../../midi/types';
import { isNoChord } from '../../music/chords';
import { attachChords } from '../attach';
import type { ChordMark, Line } from '../types';
import { dueTicks } from './position';
import { lyricEms, RIGHT_TO_LEFT } from './textWidth';
import type { Bar, Phrase, Word, WrittenChord } from './types';

type Write = (mark: ChordMark) => WrittenChord;

/** The part of the layout that is done once for a song. */
export function phrasesOf(lines: readonly Line[], bars: BarMap): Phrase[] {
  const marks = lines.flatMap(line => line.chords);
  const ends = new Map(marks.map((mark, i) => [mark, marks[i + 1]?.tick ?? Infinity]));
  const write: Write = mark => ({
    chord: mark,
    tick: mark.tick,
    untilTick: ends.get(mark)!,
    repeat: false,
  });
  const due = dueTicks(lines);
  let sounding: ChordMark | undefined;

  return lines.map((line, i): Phrase => {
    const span = { dueTick: due[i]!, endTick: line.endTick };
    const held = sounding && !isNoChord(sounding) ? { ...write(sounding), repeat: true } : null;
    sounding = line.chords[line.chords.length - 1] ?? sounding;
    if (line.instrumental) return { kind: 'bars', ...span, bars: barsOf(line, bars, write, held) };

    const repeat = held && opensLine(held, line, lines[i - 1]!, bars) ? held : null;
    const rightToLeft = line.syllables.some(({ text }) => RIGHT_TO_LEFT.test(text));
    return { kind: 'words', ...span, words: wordsOf(line, write, repeat), rightToLeft };
  });
}

/** Whether a chord written on the line before falls just ahead of this line's first word. */
function opensLine(held: WrittenChord, line: Line, before: Line, bars: BarMap): boolean {
  const firstTick = line.syllables[0]?.tick ?? line.startTick;
  const lastSungTick = before.syllables[before.syllables.length - 1]?.tick ?? -Infinity;
  return (
    held.untilTick > firstTick &&
    held.tick > lastSungTick &&
    firstTick - held.tick < barLength(bars, bars.barAt(firstTick))
  );
}

const barLength = (bars: BarMap, bar: number) => bars.startOf(bar + 1) - bars.startOf(bar);

function wordsOf(line: Line, write: Write, repeat: WrittenChord | null): Word[] {
  const { leadIn, bySyllable } = attachChords(line);
  const slot = leadIn.map(write);
  const chordsOver = bySyllable.map(marks => marks.map(write));
  if (repeat) (chordsOver[0]?.length === 0 ? chordsOver[0] : slot).push(repeat);

  const words: Word[] = [];
  if (slot.length > 0) {
    words.push([{ text: '', ems: 0, tick: leadIn[0]?.tick ?? line.startTick, chords: slot }]);
  }
  let word: Word | null = null;
  line.syllables.forEach(({ text, tick }, i) => {
    let chords = chordsOver[i]!;
    const parts = text.split(/\s+/);
    parts.forEach((part, j) => {
      if (j > 0) word = null;
      const lastChanceForChords = j === parts.length - 1 && chords.length > 0;
      if (part === '' && !lastChanceForChords) return;
      if (!word) words.push((word = []));
      word.push({ text: part, ems: lyricEms(part), tick, chords });
      chords = [];
    });
  });
  return words;
}

/** Past this many bars on one line, those that change nothing are one last cell. */
const MOST_BARS = 8;

function barsOf(line: Line, bars: BarMap, write: Write, held: WrittenChord | null): Bar[] {
  const first = bars.barAt(line.startTick);
  const lastChange = bars.barAt(line.chords[line.chords.length - 1]?.tick ?? line.startTick);
  const end = Math.max(first, bars.barAt(line.endTick - 1));
  const last = Math.min(end, Math.max(lastChange, first + MOST_BARS - 1));
  const cells = Array.from({ length: last - first + 1 }, (_, i): Bar => ({
    tick: Math.max(line.startTick, bars.startOf(first + i)),
    endTick: first + i === last ? line.endTick : bars.startOf(first + i + 1),
    chords: [],
  }));
  if (held && held.untilTick > line.startTick + playedEarly(bars, line.startTick)) {
    cells[0]!.chords.push(held);
  }
  for (const mark of line.chords) {
    const bar = bars.barAt(mark.tick + playedEarly(bars, mark.tick));
    cells[Math.max(first, Math.min(last, bar)) - first]!.chords.push(write(mark));
  }
  return cells;
}

/** A chord played by hand this little ahead of a bar line belongs to the new bar. */
const playedEarly = (bars: BarMap, tick: number) => barLength(bars, bars.barAt(tick)) / 32;
