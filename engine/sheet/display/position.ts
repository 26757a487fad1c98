import { countUpTo, tickOf } from '../../midi/search';
import type { Line } from '../types';

export interface SheetPosition {
  /** The index of the current line: the first one before the song starts, the last one after. */
  line: number;
  /** How many of its syllables have started. */
  sung: number;
  /** When either next changes; Infinity if never. */
  nextTick: number;
}

/** When each line becomes current: as the one before it ends, so that a rest shows what is next. */
export function dueTicks(lines: readonly Line[]): number[] {
  return lines.map((line, i) => Math.min(line.startTick, lines[i - 1]?.endTick ?? -Infinity));
}

/** Gives the position in `lines` at any tick. */
export function positionFinder(lines: readonly Line[]): (tick: number) => SheetPosition {
  const due = dueTicks(lines);
  return tick => {
    const line = Math.max(0, countUpTo(due, tick, Number) - 1);
    const syllables = lines[line]?.syllables ?? [];
    const sung = countUpTo(syllables, tick, tickOf);
    const nextTick = Math.min(syllables[sung]?.tick ?? Infinity, due[line + 1] ?? Infinity);
    return { line, sung, nextTick };
  };
}
