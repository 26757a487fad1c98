import type { Labeller } from './labels';
import type { Metrics } from './metrics';
import { freshPen, movePen, penReach } from './pen';
import { lyricEms } from './textWidth';
import type { Item, Word, WordRow } from './types';

export function wordRows(
  { words, rightToLeft }: { words: Word[]; rightToLeft: boolean },
  widest: Labeller,
  width: number,
  metrics: Metrics,
): WordRow[] {
  const rows = wrapWords(
    words.map(word => itemsOf(word, widest, metrics)),
    width,
    metrics,
  );
  return rows.map((items, i) => {
    const cues: number[] = [];
    for (const { tick, labels } of items) {
      cues.push(tick);
      for (const label of labels) if (label.tick > tick) cues.push(label.tick);
    }
    const hasChords = items.some(item => item.labels.length > 0);
    const wordsTop = hasChords ? metrics.chordHeight + (i > 0 ? metrics.rowGap : 0) : 0;
    const height = wordsTop + (items.some(item => item.text !== '') ? metrics.lyricHeight : 0);
    return { kind: 'words', items, next: rows[i + 1]?.[0], wordsTop, rightToLeft, height, cues };
  });
}

function itemsOf(word: Word, label: Labeller, metrics: Metrics): Item[] {
  return word.map(({ text, ems, tick, chords }, i) => ({
    text,
    width: ems * metrics.lyricSize,
    tick,
    labels: chords.map(label),
    startsWord: i === 0,
  }));
}

/** Breaks a line between words, and inside a word only where that is wider than a row. */
function wrapWords(words: Item[][], width: number, metrics: Metrics): Item[][] {
  const rows = fill(words, width, metrics);
  if (rows.length === 1 || !rows.every(isWhole)) return rows;
  return (
    (rows.length === 2 && atBreath(words, width, metrics)) || evenOut(words, rows, width, metrics)
  );
}

const isWhole = (row: Item[]) => row[0]!.startsWord;

function widthOf(words: Item[][], metrics: Metrics): number {
  const pen = freshPen();
  for (const word of words) for (const item of word) movePen(pen, item, metrics);
  return penReach(pen);
}

const BREATH = /[,.;:!?…、。]$/;

/** Two rows that part at a comma or the like, if there is one well inside the line. */
function atBreath(words: Item[][], width: number, metrics: Metrics): Item[][] | null {
  for (let count = words.length - 1; count > 0; count--) {
    const last = words[count - 1]!;
    if (!BREATH.test(last[last.length - 1]!.text)) continue;
    const halves = [words.slice(0, count), words.slice(count)];
    const widths = halves.map(half => widthOf(half, metrics));
    if (widths.every(each => each <= width && each > width / 4))
      return halves.map(half => half.flat());
  }
  return null;
}

/** Rows of like length read better than a full one and a stray word. */
function evenOut(words: Item[][], rows: Item[][], width: number, metrics: Metrics): Item[][] {
  const even = Math.min(width, widthOf(words, metrics) / rows.length);
  for (const slack of [0.15, 0.5]) {
    const evened = fill(words, even + slack * (width - even), metrics);
    if (evened.length === rows.length && evened.every(isWhole)) return evened;
  }
  return rows;
}

function fill(words: Item[][], width: number, metrics: Metrics): Item[][] {
  let row: Item[] = [];
  let pen = freshPen();
  const rows = [row];

  function add(items: Item[], room: number): boolean {
    const moved = { ...pen };
    for (const item of items) movePen(moved, item, metrics);
    if (penReach(moved) > room) return false;
    row.push(...items);
    pen = moved;
    return true;
  }
  function breakRow() {
    if (row.length > 0) rows.push((row = []));
    pen = freshPen();
  }

  for (const word of words) {
    if (add(word, width)) continue;
    breakRow();
    if (add(word, width)) continue;
    const room = width - metrics.hyphen;
    for (const part of word.flatMap(item => cutToFit(item, room, metrics))) {
      if (add([part], room)) continue;
      breakRow();
      add([part], Infinity);
    }
  }
  return rows;
}

/** Cuts a syllable that is wider than a row between letters, and its chords between names. */
function cutToFit(item: Item, room: number, metrics: Metrics): Item[] {
  let part: Item = { ...item, text: '', width: 0, labels: [] };
  const parts = [part];
  const startPart = (tick: number) =>
    parts.push((part = { text: '', width: 0, tick, labels: [], startsWord: false }));

  for (const character of item.text) {
    const width = lyricEms(character) * metrics.lyricSize;
    if (part.text !== '' && part.width + width > room) startPart(item.tick);
    part.text += character;
    part.width += width;
  }

  part = parts[0]!;
  let reach = 0;
  for (const label of item.labels) {
    if (reach > 0 && reach + label.width > room) {
      startPart(label.tick);
      reach = 0;
    }
    part.labels.push(label);
    reach += label.width + metrics.chordGap;
  }
  return parts;
}
