import { countUpTo, tickOf } from '../midi/search';
import type { BarMap, MidiSong } from '../midi/types';
import type { ChordMark, Line, Syllable } from './types';

const BARS_PER_LINE = 4;
const MIN_INSTRUMENTAL_BARS = 2;
/** The bar of a passage's last syllable stays with it, which can leave too little for a line. */
const MIN_SHOWN_BARS = 1.5;
const MAX_IDLE_LINES = 8;

type Opening = Pick<Line, 'startTick' | 'syllables'>;

/** A stretch without singing. */
interface Rest {
  /** The ticks of the syllables on either side; null at the song's start and end. */
  after: number | null;
  before: number | null;
  /** Where its instrumental lines, if it earns any, would end. */
  endTick: number;
}

const chordsBefore = (chords: ChordMark[], tick: number) => countUpTo(chords, tick - 1, tickOf);

/** Lays sung and instrumental lines end to end, and gives each the chords within it. */
export function buildLines(sung: Syllable[][], chords: ChordMark[], midi: MidiSong): Line[] {
  const { bars } = midi;
  const openings: Opening[] = [];
  let after: number | null = null;
  for (const syllables of sung) {
    const first = syllables[0]!.tick;
    // A chord early in the first word's bar leads into it; before a pickup, it ends the passage.
    const entry = inBars(bars, first) % 1 < 0.5 ? bars.startOf(bars.barAt(first)) : first;
    const passage = instrumentalLines({ after, before: first, endTick: entry }, chords, midi);
    const leadIn = after === null ? Math.min(chords[0]?.tick ?? first, first) : first;
    openings.push(...passage, { startTick: passage.length > 0 ? entry : leadIn, syllables });
    after = syllables[syllables.length - 1]!.tick;
  }
  // The last chord's ring does not start lines of its own.
  const lastTick = Math.max(chords[chords.length - 1]?.tick ?? 0, after ?? 0);
  const sheetEnd = bars.startOf(bars.barAt(lastTick) + 1);
  const ending = instrumentalLines({ after, before: null, endTick: sheetEnd }, chords, midi);

  return [...openings, ...ending].map(({ startTick, syllables }, i, all) => {
    const endTick = all[i + 1]?.startTick ?? sheetEnd;
    return {
      startTick,
      endTick,
      syllables,
      chords: chords.slice(chordsBefore(chords, startTick), chordsBefore(chords, endTick)),
      instrumental: syllables.length === 0,
    };
  });
}

/** None, unless the rest is long enough and a chord changes in it. */
function instrumentalLines(rest: Rest, chords: ChordMark[], midi: MidiSong): Opening[] {
  const { bars } = midi;
  const { after, before, endTick } = rest;
  const changeFrom = (bar: number) =>
    Math.min(chords[chordsBefore(chords, bars.startOf(bar))]?.tick ?? endTick, endTick);
  const firstBar = after === null ? bars.barAt(changeFrom(0)) : bars.barAt(after) + 1;
  if (changeFrom(firstBar) >= endTick) return [];

  const end = inBars(bars, before ?? Math.max(midi.endTick, endTick));
  const length = end - (after === null ? firstBar : inBars(bars, after));
  const isLong = length >= MIN_INSTRUMENTAL_BARS && end - firstBar >= MIN_SHOWN_BARS;
  if (!isLong && (after ?? before) !== null) return [];

  // A leftover of less than a bar joins the line before it.
  const lastBar = Math.max(firstBar, bars.barAt(endTick) - 1);
  const lines: Opening[] = [];
  for (let bar = firstBar; bar <= lastBar; bar += BARS_PER_LINE) {
    lines.push({ startTick: bars.startOf(bar), syllables: [] });
    // Bars in which nothing changes are shown for counting, but not pages of them.
    const idleLines = Math.floor((bars.barAt(changeFrom(bar)) - bar) / BARS_PER_LINE);
    if (idleLines > MAX_IDLE_LINES) bar += (idleLines - MAX_IDLE_LINES) * BARS_PER_LINE;
  }
  return lines;
}

/** A tick in bars, with the part of its bar that has passed. */
function inBars(bars: BarMap, tick: number): number {
  const bar = bars.barAt(tick);
  const start = bars.startOf(bar);
  return bar + (tick - start) / (bars.startOf(bar + 1) - start);
}
