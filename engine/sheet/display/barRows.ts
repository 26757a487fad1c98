import type { Labeller } from './labels';
import type { Metrics } from './metrics';
import type { Bar, BarCell, BarRow, Label } from './types';

interface Box {
  tick: number;
  endTick: number;
  barLine: boolean;
  labels: Label[];
  /** The least width that holds its labels. */
  needs: number;
}

const BARS_PER_ROW = 4;
const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

/** Four bars to a row, or five with a leftover. Where they do not fit: half as many, then one. */
export function barRows(bars: Bar[], label: Labeller, width: number, metrics: Metrics): BarRow[] {
  const boxes = bars.flatMap(bar => boxesOf(bar, bar.chords.map(label), width, metrics));
  const fits = (row: Box[]) => sum(row.map(box => box.needs)) <= width;
  const most = boxes.length === BARS_PER_ROW + 1 ? boxes.length : BARS_PER_ROW;
  const perRow = [most, Math.ceil(most / 2), 2].find(n => inGroups(boxes, n).every(fits)) ?? 1;

  return inGroups(boxes, perRow).map(row => {
    const widths = shareOut(row, (width * row.length) / perRow);
    const cells = row.map((box, i) => cellOf(box, widths[i]!, metrics));
    const starts = row.flatMap(box => [box, ...box.labels.filter(each => each.tick > box.tick)]);
    const height = metrics.chordHeight + 2 * metrics.barPadding;
    return { kind: 'bars', cells, height, cues: starts.map(start => start.tick) };
  });
}

function inGroups(boxes: Box[], size: number): Box[][] {
  const count = Math.ceil(boxes.length / size);
  return Array.from({ length: count }, (_, i) => boxes.slice(i * size, (i + 1) * size));
}

/** One box for a bar, or several where its chords are wider than a row. */
function boxesOf(bar: Bar, labels: Label[], width: number, metrics: Metrics): Box[] {
  const frame = 2 * metrics.barInset;
  let box: Box = { tick: bar.tick, endTick: bar.endTick, barLine: true, labels: [], needs: frame };
  const boxes = [box];
  for (const label of labels) {
    if (box.labels.length > 0 && box.needs + metrics.chordGap + label.width > width) {
      box.endTick = label.tick;
      box = { tick: label.tick, endTick: bar.endTick, barLine: false, labels: [], needs: frame };
      boxes.push(box);
    }
    box.needs += label.width + (box.labels.length > 0 ? metrics.chordGap : 0);
    box.labels.push(label);
  }
  if (labels.length === 0) box.needs += metrics.chordSize;
  return boxes;
}

/** Equal widths, except that a crowded bar takes what it needs from the others. */
function shareOut(row: Box[], width: number): number[] {
  const widestFirst = row.map(box => box.needs).sort((a, b) => b - a);
  let left = width;
  while (widestFirst.length > 0 && widestFirst[0]! > left / widestFirst.length) {
    left -= widestFirst.shift()!;
  }
  const share = widestFirst.length > 0 ? left / widestFirst.length : 0;
  return row.map(box => Math.max(box.needs, share));
}

/** A chord stands as far along the bar as it falls in time, where there is room. */
function cellOf(box: Box, width: number, metrics: Metrics): BarCell {
  const { tick, endTick, barLine } = box;
  let spare = width - box.needs;
  let edge = metrics.barInset;
  const labels = box.labels.map(label => {
    const inTime = metrics.barInset + (width * (label.tick - tick)) / Math.max(1, endTick - tick);
    const shift = Math.max(0, Math.min(spare, inTime - edge));
    const left = edge + shift;
    spare -= shift;
    edge = left + label.width + metrics.chordGap;
    return { ...label, left };
  });
  return { tick, endTick, width, barLine, labels };
}
