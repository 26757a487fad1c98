import { barRows } from './barRows';
import { labeller, type Labeller, type Naming } from './labels';
import type { Metrics } from './metrics';
import type { Phrase, Row, SheetLayout } from './types';
import { wordRow } from './wordRow';
import { itemsOf, wrapWords } from './wrapWords';

/** The rows of a whole song for a key and notation, on a sheet of `sheetWidth` points. */
export function layOut(
  phrases: readonly Phrase[],
  naming: Naming,
  sheetWidth: number,
  metrics: Metrics,
): SheetLayout {
  const width = sheetWidth - 2 * metrics.margin;
  const label = labeller(naming, metrics.chordSize, width - 2 * metrics.barInset);
  let bottom = 0;
  const lines = phrases.map(phrase => {
    const rows = rowsOf(phrase, label, width, metrics);
    const top = bottom;
    const height = rows.reduce((total, row) => total + row.height, 2 * metrics.linePadding);
    bottom += height;
    return { dueTick: phrase.dueTick, top, height, rows, rowTicks: rowTicks(rows, phrase) };
  });
  return { lines, height: bottom };
}

function rowsOf(phrase: Phrase, label: Labeller, width: number, metrics: Metrics): Row[] {
  if (phrase.kind === 'bars') return barRows(phrase.bars, label, width, metrics);
  const words = phrase.words.map(word => itemsOf(word, label, metrics));
  const rows = wrapWords(words, width, metrics);
  return rows.map((_, i) => wordRow(rows, i, phrase.rightToLeft, metrics));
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
