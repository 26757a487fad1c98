import type { MidiSong } from '../../midi/types';
import { isUnspaced } from './letters';
import { firstTick, lastTick, slice, trim, type TimedText } from './timedText';

/** A line that the file marks is kept whole up to this many characters. */
const MAX_MARKED_WIDTH = 56;
const IDEAL_WIDTH = 30;
const MAX_WIDTH = 46;

/** Characters of the unspaced scripts are twice as wide. */
const scaleOf = ({ text }: TimedText) => (isUnspaced(text) ? 2 : 1);
const isLong = (line: TimedText) => line.text.length * scaleOf(line) > MAX_MARKED_WIDTH;

/** Breaks the lines that are too long at their long rests, and then at their best word ends. */
export function breakLongLines(lines: TimedText[], midi: MidiSong): TimedText[] {
  if (!lines.some(isLong)) return lines;
  return lines
    .flatMap(line => (isLong(line) ? breakAtRests(line, midi) : line))
    .flatMap(line => (isLong(line) ? cutAt(line, bestBreaks(line, midi.ticksPerBeat)) : line));
}

/** Breaks a line at each rest of two bars, where an instrumental line may have to stand. */
export function breakAtRests(line: TimedText, { bars }: MidiSong): TimedText[] {
  const bar = bars.barAt(firstTick(line));
  const longRest = 2 * (bars.startOf(bar + 1) - bars.startOf(bar));
  if (lastTick(line) - firstTick(line) <= longRest) return [line];
  const followsRest = (at: number) => line.ticks[at]! - sungBefore(line, at) > longRest;
  return cutAt(line, wordStarts(line).filter(followsRest));
}

const sungBefore = ({ text, ticks }: TimedText, at: number) =>
  ticks[text[at - 1] === ' ' ? at - 2 : at - 1]!;

/** Only where time moves on, as two lines cannot start together. */
function wordStarts(line: TimedText): number[] {
  const { text, ticks } = line;
  const unspaced = isUnspaced(text);
  const starts: number[] = [];
  for (let at = 1; at < text.length; at++) {
    const startsWord = text[at - 1] === ' ' || (unspaced && isUnspaced(text[at]!));
    if (startsWord && ticks[at]! > sungBefore(line, at)) starts.push(at);
  }
  return starts;
}

function cutAt(line: TimedText, cuts: number[]): TimedText[] {
  if (cuts.length === 0) return [line];
  return [0, ...cuts].map((from, i) => trim(slice(line, from, cuts[i])));
}

/** A singer breathes at a rest, after punctuation and before a capital. */
function breathAt(line: TimedText, at: number, beat: number): number {
  const { text, ticks } = line;
  const rest = Math.min((ticks[at]! - sungBefore(line, at)) / beat, 4);
  const around = text.slice(Math.max(at - 2, 0), at + 2);
  const pause = /^[.!?;:]|[。！？]/.test(around) ? 2 : /^[,)]|[，、]/.test(around) ? 1 : 0;
  return 1.5 * rest + pause + (/ [A-ZÀ-ÞА-Я][^A-ZА-Я' ]/.test(around) ? 2 : 0);
}

/** The breaks that best trade lines of a good width against good places to breathe. */
function bestBreaks(line: TimedText, beat: number): number[] {
  const scale = scaleOf(line);
  const places = [0, ...wordStarts(line), line.text.length];
  const costs = [0];
  const previous = [0];
  for (let end = 1; end < places.length; end++) {
    const breath = end < places.length - 1 ? breathAt(line, places[end]!, beat) : 0;
    costs[end] = Infinity;
    for (let start = end - 1; start >= 0; start--) {
      const width = (places[end]! - places[start]!) * scale;
      if (width > MAX_WIDTH && start < end - 1) break;
      const cost = costs[start]! + 3 + ((width - IDEAL_WIDTH) / 12) ** 2 - breath;
      if (cost < costs[end]!) [costs[end], previous[end]] = [cost, start];
    }
  }
  const breaks: number[] = [];
  for (let at = previous[places.length - 1]!; at > 0; at = previous[at]!) breaks.push(places[at]!);
  return breaks.reverse();
}
