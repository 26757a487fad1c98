import type { MidiSong } from '../../midi/types';
import { bestOf, median, sumOf } from '../stats';
import type { ChordMark } from '../types';
import type { Harmony } from './harmony';

/** The half beats that a chord may go to, from the nearest. */
const CANDIDATES = [0, -0.5, 0.5, -1, 1];
/** Chords this well aligned (1 is perfectly) with some grid of half beats were placed by machine. */
const EXACT_ALIGNMENT = 0.7;
const MIN_SCATTER_BEATS = 0.04;
const HARMONY_WEIGHT = 12;

/** How much likelier, as a logarithm, a change is at this beat of a bar than at an ordinary one. */
const metricWeight = (beats: number) =>
  beats === 0 ? 1.4 : beats % 2 === 0 ? 0.7 : beats % 1 === 0 ? 0 : -1.2;

/**
 * The notes give a lead only roughly, and many chords were tapped in by hand. Each goes to the
 * half beat that best agrees with its own time, the metre and the notes. The more exact the file's
 * timing, the more its own time counts.
 */
export function snapToBeats(marks: ChordMark[], harmony: Harmony, midi: MidiSong): number[] {
  const { bars, ticksPerBeat: beat } = midi;
  const barStart = (tick: number) => bars.startOf(bars.barAt(tick));
  const beatInBar = (tick: number) => (tick - barStart(tick)) / beat;
  const { offset, scatter } = gridOf(marks.map(({ tick }) => beatInBar(tick)));

  let latest = -1;
  return marks.map((mark, i) => {
    const own = mark.tick - offset * beat;
    const nearest = barStart(own) + (Math.round(2 * beatInBar(own)) / 2) * beat;
    const fitAt = harmony.changeFit(marks[i - 1] ?? mark, mark, nearest - beat, nearest + beat);
    const likelihood = (tick: number) =>
      HARMONY_WEIGHT * fitAt(tick) +
      metricWeight(Math.round(2 * beatInBar(tick)) / 2) -
      Math.abs(tick - own) / beat / scatter;
    const free = CANDIDATES.map(beats => Math.round(nearest + beats * beat)).filter(
      tick => tick > latest,
    );
    // Two changes within half a beat must not share a tick, where the first would not be seen.
    const isCrowded = Math.round(nearest) <= latest && scatter === MIN_SCATTER_BEATS;
    const tick = isCrowded ? undefined : bestOf(free, likelihood);
    return (latest = tick ?? latest + Math.ceil(beat / 4));
  });
}

/** How far, in beats, the chords sit from the beat as a whole, and how far they stray from that. */
function gridOf(positions: number[]): { offset: number; scatter: number } {
  const halves = alignment(positions, 0.5);
  const period = halves.strength >= EXACT_ALIGNMENT ? 0.5 : 1;
  const { offset } = period === 1 ? alignment(positions, 1) : halves;
  const strayOf = (beats: number) => Math.abs(beats - period * Math.round(beats / period));
  const scatter = 1.4 * median(positions.map(beats => strayOf(beats - offset)));
  return { offset, scatter: Math.max(scatter, MIN_SCATTER_BEATS) };
}

/** The mean of the positions as angles on a circle of `period` beats. */
function alignment(positions: number[], period: number) {
  const perBeat = (2 * Math.PI) / period;
  const x = sumOf(positions, beats => Math.cos(perBeat * beats));
  const y = sumOf(positions, beats => Math.sin(perBeat * beats));
  return { offset: Math.atan2(y, x) / perBeat, strength: Math.hypot(x, y) / positions.length };
}
