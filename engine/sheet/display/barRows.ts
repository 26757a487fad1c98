import { EVERY_KEY, type Labeller, type Labellers } from './labels';
import type { Metrics } from './metrics';
import type { Bar, BarCell, BarPart, BarRow, Label } from './types';

const BARS_PER_ROW = 4;
const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

/** The least width of a bar with these labels. */
function widthFor(labels: Label[], { barInset, chordGap, chordSize }: Metrics): number {
  const names = sum(labels.map(label => label.width + chordGap)) - chordGap;
  return 2 * barInset + (labels.length > 0 ? names : chordSize);
}

/** Four bars to a row, or five with a leftover. Where they do not fit: half as many, then one. */
export function barRows(bars: Bar[], labels: Labellers, width: number, metrics: Metrics): BarRow[] {
  const parts = bars.flatMap(bar => partsOf(bar, labels.widest, width, metrics));
  const fitsWith = (row: BarPart[], label: Labeller) =>
    sum(row.map(part => widthFor(part.chords.map(label), metrics))) <= width;
  // A row's chords are seldom all at their widest in the same key.
  const fits = (row: BarPart[]) =>
    fitsWith(row, labels.widest) || EVERY_KEY.every(key => fitsWith(row, labels.inKey(key)));
  const most = parts.length === BARS_PER_ROW + 1 ? parts.length : BARS_PER_ROW;
  const perRow = [most, Math.ceil(most / 2), 2].find(n => inGroups(parts, n).every(fits)) ?? 1;

  return inGroups(parts, perRow).map(row => ({
    kind: 'bars',
    parts: row,
    width: (width * row.length) / perRow,
    height: metrics.chordHeight + 2 * metrics.barPadding,
    cues: row.flatMap(({ tick, chords }) => [
      tick,
      ...chords.map(c => c.tick).filter(t => t > tick),
    ]),
  }));
}

function inGroups(parts: BarPart[], size: number): BarPart[][] {
  const count = Math.ceil(parts.length / size);
  return Array.from({ length: count }, (_, i) => parts.slice(i * size, (i + 1) * size));
}

/** The whole bar, or several parts where its chords are wider than a row. */
function partsOf(bar: Bar, widest: Labeller, width: number, metrics: Metrics): BarPart[] {
  let part: BarPart = { ...bar, barLine: true, chords: [] };
  const parts = [part];
  for (const chord of bar.chords) {
    if (part.chords.length > 0 && widthFor([...part.chords, chord].map(widest), metrics) > width) {
      part.endTick = chord.tick;
      parts.push((part = { tick: chord.tick, endTick: bar.endTick, barLine: false, chords: [] }));
    }
    part.chords.push(chord);
  }
  return parts;
}

/** A row of bars as it is drawn in one key. */
export function cellsOf(row: BarRow, label: Labeller, metrics: Metrics): BarCell[] {
  const labels = row.parts.map(part => part.chords.map(label));
  const widths = shareOut(
    labels.map(each => widthFor(each, metrics)),
    row.width,
  );
  return row.parts.map((part, i) => cellOf(part, labels[i]!, widths[i]!, metrics));
}

/** Equal widths, except that a crowded bar takes what it needs from the others. */
function shareOut(needs: number[], width: number): number[] {
  const widestFirst = [...needs].sort((a, b) => b - a);
  let left = width;
  while (widestFirst.length > 0 && widestFirst[0]! > left / widestFirst.length) {
    left -= widestFirst.shift()!;
  }
  const share = widestFirst.length > 0 ? left / widestFirst.length : 0;
  return needs.map(need => Math.max(need, share));
}

/** A chord stands as far along the bar as it falls in time, where there is room. */
function cellOf(part: BarPart, labels: Label[], width: number, metrics: Metrics): BarCell {
  const { tick, endTick, barLine } = part;
  let spare = width - widthFor(labels, metrics);
  let edge = metrics.barInset;
  const placed = labels.map(label => {
    const inTime = metrics.barInset + (width * (label.tick - tick)) / Math.max(1, endTick - tick);
    const shift = Math.max(0, Math.min(spare, inTime - edge));
    const left = edge + shift;
    spare -= shift;
    edge = left + label.width + metrics.chordGap;
    return { ...label, left };
  });
  return { tick, endTick, width, barLine, labels: placed };
}
