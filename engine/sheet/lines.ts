import { countUpTo, tickOf } from '../midi/search';
import type { BarMap, MidiSong } from '../midi/types';
import type { ChordMark, Line, Syllable } from './types';

const BARS_PER_LINE = 4;
const MIN_INSTRUMENTAL_BARS = 2;
/** The bar of a passage's last syllable stays with it, which can leave too little for a line. */
const MIN_SHOWN_BARS = 1.5;

type Opening = Pick<Line, 'startTick' | 'syllables'>;

/** Lays sung and instrumental lines end to end, and gives each the chords within it. */
export function buildLines(sung: Syllable[][], chords: ChordMark[], midi: MidiSong): Line[] {
  const { bars } = midi;
  const chordsBefore = (tick: number) => countUpTo(chords, tick - 1, tickOf);
  const openings: Opening[] = [];
  /** The last syllable's tick; null before the first. */
  let sungUntil: number | null = null;

  /** Adds instrumental lines if the stretch up to `until` earns them, and says whether it did. */
  function addInstrumental(until: number, nextSyllable: number, isWholeSong = false): boolean {
    const firstBar =
      sungUntil === null ? bars.barAt(chords[0]?.tick ?? until) : bars.barAt(sungUntil) + 1;
    const start = bars.startOf(firstBar);
    if (chordsBefore(until) <= chordsBefore(start)) return false;
    const end = position(bars, nextSyllable);
    const isLong =
      end - position(bars, sungUntil ?? start) >= MIN_INSTRUMENTAL_BARS &&
      end - firstBar >= MIN_SHOWN_BARS;
    if (!isLong && !isWholeSong) return false;
    // A leftover of less than a bar joins the line before it.
    const lastBar = Math.max(firstBar, Math.floor(position(bars, until)) - 1);
    for (let bar = firstBar; bar <= lastBar;) {
      openings.push({ startTick: bars.startOf(bar), syllables: [] });
      bar += BARS_PER_LINE;
      // Bars in which nothing changes are shown for counting, but not pages of them.
      const next = chords[chordsBefore(bars.startOf(bar - BARS_PER_LINE))];
      const idle = Math.floor((bars.barAt(next?.tick ?? until) - bar) / BARS_PER_LINE);
      if (idle > 0) bar += idle * BARS_PER_LINE;
    }
    return true;
  }

  for (const syllables of sung) {
    const first = syllables[0]!.tick;
    // A chord early in the first word's bar leads into it; before a pickup, it ends the passage.
    const barStart = bars.startOf(bars.barAt(first));
    const entry = position(bars, first) % 1 < 0.5 ? barStart : first;
    const opensSong = sungUntil === null ? Math.min(chords[0]?.tick ?? first, first) : first;
    const startTick = addInstrumental(entry, first) ? entry : opensSong;
    openings.push({ startTick, syllables });
    sungUntil = syllables[syllables.length - 1]!.tick;
  }

  const lastChord = chords[chords.length - 1]?.tick ?? 0;
  const lastBar = bars.barAt(Math.max(lastChord, sungUntil ?? 0));
  const songEnd = Math.max(midi.endTick, bars.startOf(lastBar + 1));
  // The last chord's ring does not start a line of its own.
  addInstrumental(bars.startOf(lastBar + 1), songEnd, sung.length === 0);

  return openings.map(({ startTick, syllables }, i) => {
    const endTick = openings[i + 1]?.startTick ?? bars.startOf(lastBar + 1);
    return {
      startTick,
      endTick,
      syllables,
      chords: chords.slice(chordsBefore(startTick), chordsBefore(endTick)),
      instrumental: syllables.length === 0,
    };
  });
}

/** A tick in bars, with the part of its bar that has passed. */
function position(bars: BarMap, tick: number): number {
  const bar = bars.barAt(tick);
  const start = bars.startOf(bar);
  return bar + (tick - start) / (bars.startOf(bar + 1) - start);
}
