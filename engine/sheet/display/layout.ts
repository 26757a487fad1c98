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
    return { dueTick: phrase.dueTick, top, height, rows };
  });
  return { lines, height: bottom };
}

function rowsOf(phrase: Phrase, label: Labeller, width: number, metrics: Metrics): Row[] {
  if (phrase.kind === 'bars') return barRows(phrase.bars, label, width, metrics);
  const words = phrase.words.map(word => itemsOf(word, label, metrics));
  return wrapWords(words, width, metrics).map((items, i, rows) =>
    wordRow(items, rows[i + 1]?.[0], phrase.rightToLeft, metrics),
  );
}
