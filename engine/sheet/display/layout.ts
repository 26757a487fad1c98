import type { Key, Notation } from '../../music/types';
import { barRows } from './barRows';
import { labellersOf, type Labellers } from './labels';
import type { Metrics } from './metrics';
import type { Phrase, Row, SheetLayout } from './types';
import { wordRows } from './wordRows';

/**
 * The rows of a whole song on a sheet of `sheetWidth` points. They leave room for the chords' names
 * in every key, so a change of key never wraps a line anew or moves one.
 */
export function layOut(
  phrases: readonly Phrase[],
  { key, notation }: { key: Key; notation: Notation },
  sheetWidth: number,
  metrics: Metrics,
): SheetLayout & { labels: Labellers } {
  const width = sheetWidth - 2 * metrics.margin;
  const labels = labellersOf(key, notation, metrics.chordSize, width - 2 * metrics.barInset);
  let bottom = 0;
  const lines = phrases.map(phrase => {
    const rows: Row[] =
      phrase.kind === 'bars'
        ? barRows(phrase.bars, labels, width, metrics)
        : wordRows(phrase, labels.widest, width, metrics);
    const top = bottom;
    const height = rows.reduce((total, row) => total + row.height, 2 * metrics.linePadding);
    bottom += height;
    return { dueTick: phrase.dueTick, top, height, rows, rowTicks: rowTicks(rows, phrase) };
  });
  return { lines, height: bottom, labels };
}

/** Rows that were cut from one syllable would all start at once, so they share out its time. */
function rowTicks(rows: Row[], { dueTick, endTick }: Phrase): number[] {
  const ticks = rows.map(row => row.cues[0] ?? dueTick);
  for (let i = 1; i < ticks.length; i++) {
    const before = ticks[i - 1]!;
    let later = i;
    while (later < ticks.length && ticks[later]! <= before) later++;
    if (later > i) ticks[i] = before + ((ticks[later] ?? endTick) - before) / (later - i + 1);
  }
  return ticks;
}
