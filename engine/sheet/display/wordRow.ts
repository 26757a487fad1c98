import type { Metrics } from './metrics';
import { IDEOGRAPHIC } from './textWidth';
import type { Label, Segment, WordRow } from './types';

/** What a row is filled with: a piece of a word, chords, or both. */
export interface Item {
  text: string;
  width: number;
  tick: number;
  labels: Label[];
  startsWord: boolean;
}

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
const opensSegment = (item: Item, pen: Pen) =>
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

const NO_BREAK_SPACE = '\u00a0';
const DASH_AT_END = /[-\u2010-\u2015]$/;

/** Sets out one of a line's wrapped rows. */
export function wordRow(
  rows: Item[][],
  index: number,
  rightToLeft: boolean,
  metrics: Metrics,
): WordRow {
  const pen = freshPen();
  const segments: Segment[] = [];
  const cues: number[] = [];
  let segment: Segment | undefined;
  let wordStart = 0;

  for (const item of rows[index]!) {
    const lastRun = segment?.runs[segment.runs.length - 1];
    // A phone may trim a plain space from the end of a text.
    if (item.startsWord && lastRun) lastRun.text += NO_BREAK_SPACE;
    const opens = opensSegment(item, pen);
    const chordInWord = pen.chordInWord;
    movePen(pen, item, metrics);

    if (segment && pen.pushed && !item.startsWord) {
      if (chordInWord) segment.hyphen = needsHyphen(segment, item);
      else segment.tail = segment.runs.splice(wordStart);
    }
    if (!segment || opens) {
      segments.push((segment = { labels: item.labels, runs: [], tail: [], hyphen: false }));
    }
    if (item.startsWord || opens) wordStart = segment.runs.length;
    if (item.text !== '') segment.runs.push({ text: item.text, tick: item.tick });
    cues.push(item.tick);
    for (const label of item.labels) if (label.tick > item.tick) cues.push(label.tick);
  }
  const next = rows[index + 1]?.[0];
  if (segment && next && !next.startsWord) segment.hyphen = needsHyphen(segment, next);

  const wordsTop = pen.chordEnd > 0 ? metrics.chordHeight + (index > 0 ? metrics.rowGap : 0) : 0;
  const height = wordsTop + (pen.textEnd > 0 ? metrics.lyricHeight : 0);
  return { kind: 'words', segments, wordsTop, rightToLeft, height, cues };
}

function needsHyphen({ runs }: Segment, next: Item): boolean {
  const before = runs[runs.length - 1]?.text;
  if (before === undefined || next.text === '') return false;
  return !DASH_AT_END.test(before) && !IDEOGRAPHIC.test(before + next.text);
}
