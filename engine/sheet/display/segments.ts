import type { Labeller } from './labels';
import type { Metrics } from './metrics';
import { freshPen, movePen, opensSegment } from './pen';
import { IDEOGRAPHIC } from './textWidth';
import type { Item, Segment, WordRow } from './types';

const NO_BREAK_SPACE = '\u00a0';
const DASH_AT_END = /[-\u2010-\u2015]$/;

/** A row of words as it is drawn in one key. */
export function segmentsOf({ items, next }: WordRow, label: Labeller, metrics: Metrics): Segment[] {
  const pen = freshPen();
  const segments: Segment[] = [];
  let segment: Segment | undefined;
  let wordStart = 0;

  for (const planned of items) {
    const item = { ...planned, labels: planned.labels.map(label) };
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
  }
  if (segment && next && !next.startsWord) segment.hyphen = needsHyphen(segment, next);
  return segments;
}

function needsHyphen({ runs }: Segment, next: Item): boolean {
  const before = runs[runs.length - 1]?.text;
  if (before === undefined || next.text === '') return false;
  return !DASH_AT_END.test(before) && !IDEOGRAPHIC.test(before + next.text);
}
