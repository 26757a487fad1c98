import type { Metrics } from './metrics';
import type { Item } from './types';

/** Where a row stands after some items. */
export interface Pen {
  textEnd: number;
  chordEnd: number;
  /** The last chord stands in the word being written. */
  chordInWord: boolean;
  /** The last item was moved along to clear a chord. */
  pushed: boolean;
}

export const freshPen = (): Pen => ({ textEnd: 0, chordEnd: 0, chordInWord: false, pushed: false });

export const penReach = (pen: Pen) => Math.max(pen.textEnd, pen.chordEnd);

/** A chord may overhang text that has none, but a slot with no text keeps its width. */
export const opensSegment = (item: Item, pen: Pen) =>
  item.labels.length > 0 || (pen.textEnd === 0 && pen.chordEnd > 0);

export function movePen(pen: Pen, item: Item, metrics: Metrics) {
  let start = pen.textEnd;
  if (item.startsWord) {
    pen.chordInWord = false;
    if (start > 0) start += metrics.space;
  }
  const clear = pen.chordEnd > 0 ? pen.chordEnd + metrics.chordGap : 0;
  pen.pushed = clear > start && opensSegment(item, pen);
  if (pen.pushed) start = Math.max(clear, pen.chordInWord ? start + metrics.hyphen : 0);
  if (item.labels.length > 0) {
    pen.chordEnd = start - metrics.chordGap;
    for (const label of item.labels) pen.chordEnd += metrics.chordGap + label.width;
    pen.chordInWord = true;
  }
  if (item.text !== '' || pen.textEnd > 0) pen.textEnd = start + item.width;
}
