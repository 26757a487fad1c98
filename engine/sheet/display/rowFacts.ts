import type { Labeller } from './labels';
import type { Row, WrittenChord } from './types';

const chordsOf = (row: Row): WrittenChord[] =>
  row.kind === 'words'
    ? row.items.flatMap(item => item.labels)
    : row.parts.flatMap(part => part.chords);

/** In order, every tick at which the row looks different. */
export function changeTicks(row: Row): number[] {
  const ticks = [...row.cues];
  for (const chord of chordsOf(row)) ticks.push(chord.tick, chord.untilTick);
  if (row.kind === 'bars') for (const part of row.parts) ticks.push(part.endTick);
  return ticks.filter(Number.isFinite).sort((a, b) => a - b);
}

/** For screen readers: the chords, then the words, so that no word is cut by a chord. */
export function spokenText(row: Row, label: Labeller): string {
  const items = row.kind === 'words' ? row.items : [];
  const words = items.map(item => (item.startsWord ? ' ' : '') + item.text).join('');
  return [...chordsOf(row).map(chord => label(chord).text), words.trim()]
    .filter(Boolean)
    .join(', ');
}
