import type { Syllable } from '../types';

/** Text with a tick for each character, so that it can be edited across the file's events. */
export interface TimedText {
  text: string;
  ticks: number[];
}

export function joinPieces(pieces: Syllable[]): TimedText {
  const text = pieces.map(piece => piece.text).join('');
  const ticks = new Array<number>(text.length);
  let at = 0;
  pieces.forEach(piece => {
    for (const end = at + piece.text.length; at < end; at++) ticks[at] = piece.tick;
  });
  return { text, ticks };
}

export function slice({ text, ticks }: TimedText, from: number, to?: number): TimedText {
  return { text: text.slice(from, to), ticks: ticks.slice(from, to) };
}

/** `pattern` must be global. What is put in takes the tick of the start of what it replaces. */
export function replace(
  timed: TimedText,
  pattern: RegExp,
  replacement: string | ((match: RegExpMatchArray, tick: number) => string),
): TimedText {
  if (timed.text.search(pattern) < 0) return timed;
  const parts: string[] = [];
  const ticks: number[] = [];
  let from = 0;
  const keepUpTo = (end: number) => {
    parts.push(timed.text.slice(from, end));
    for (let i = from; i < end; i++) ticks.push(timed.ticks[i]!);
  };
  for (const match of timed.text.matchAll(pattern)) {
    keepUpTo(match.index);
    const tick = timed.ticks[match.index]!;
    const text = typeof replacement === 'string' ? replacement : replacement(match, tick);
    parts.push(text);
    for (let i = 0; i < text.length; i++) ticks.push(tick);
    from = match.index + match[0].length;
  }
  keepUpTo(timed.text.length);
  return { text: parts.join(''), ticks };
}

export function trim(timed: TimedText): TimedText {
  const { text } = timed;
  return slice(timed, text.length - text.trimStart().length, text.trimEnd().length);
}

export function splitLines(timed: TimedText): TimedText[] {
  return Array.from(timed.text.matchAll(/\S(?:[^\n]*\S)?/g), ({ 0: text, index }) => ({
    text,
    ticks: timed.ticks.slice(index, index + text.length),
  }));
}

export const firstTick = (line: TimedText) => line.ticks[0]!;
export const lastTick = (line: TimedText) => line.ticks[line.ticks.length - 1]!;

/** Spaces, closing punctuation and combining accents are not sung on their own. */
const CLINGS = ' ,.;:!?)…\u0300\u0301\u0302\u0303\u0308\u0309\u0323';

/** A syllable is a run of characters on one tick. */
export function toSyllables({ text, ticks }: TimedText): Syllable[] {
  const syllables: Syllable[] = [];
  let start = 0;
  for (let i = 1; i <= text.length; i++) {
    if (i < text.length && (ticks[i]! <= ticks[start]! || CLINGS.includes(text[i]!))) continue;
    syllables.push({ tick: ticks[start]!, text: text.slice(start, i) });
    start = i;
  }
  return syllables;
}
