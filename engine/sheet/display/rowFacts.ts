import type { Label, Row } from './types';

export const labelsOf = (row: Row): Label[] =>
  row.kind === 'words'
    ? row.segments.flatMap(segment => segment.labels)
    : row.cells.flatMap(cell => cell.labels);

/** In order, every tick at which the row looks different. */
export function changeTicks(row: Row): number[] {
  const ticks = [...row.cues];
  for (const label of labelsOf(row)) ticks.push(label.tick, label.untilTick);
  if (row.kind === 'bars') for (const cell of row.cells) ticks.push(cell.endTick);
  return ticks.filter(Number.isFinite).sort((a, b) => a - b);
}

/** For screen readers: the chords, then the words, so that no word is cut by a chord. */
export function spokenText(row: Row): string {
  const runs = row.kind === 'words' ? row.segments.flatMap(s => [...s.runs, ...s.tail]) : [];
  const words = runs.map(run => run.text).join('');
  return [...labelsOf(row).map(label => label.text), words].filter(Boolean).join(', ');
}
