import type { MidiSong } from '../../midi/types';
import { bestOf, median, sumOf } from '../stats';
import type { ChordMark } from '../types';
import { harmonyFit, STEPS_PER_BEAT } from './harmony';

const MAX_LEAD_BEATS = 6;
/** A smaller lead is only a band that plays a little behind its chords. */
const MIN_LEAD_BEATS = 0.25;
/** How much better the chords must fit the notes, once moved, for the move to be believed. */
const MIN_GAIN = 0.015;
const MIN_FIT = 0.35;

/** Moves chords that are stored ahead of the music to where the harmony changes. */
export function removeLead(marks: ChordMark[], usualLead: number, midi: MidiSong): ChordMark[] {
  const beat = midi.ticksPerBeat;
  const lead = measureLead(marks, midi) ?? usualLead;
  if (lead < MIN_LEAD_BEATS) return marks;

  const barStart = (tick: number) => midi.bars.startOf(midi.bars.barAt(tick));
  const moved = marks.map(({ tick }) => {
    const start = barStart(tick + lead * beat);
    return { start, beats: (tick - start) / beat + lead };
  });
  const snap = snapper(moved.map(({ beats }) => beats));
  let latest = 0;
  return marks.map((mark, i) => {
    const { start, beats } = moved[i]!;
    // Two quick changes must not land on one tick, where the first would be lost.
    const tick = Math.round(start + snap(beats) * beat);
    const isCrowded = i > 0 && tick <= latest && mark.tick > marks[i - 1]!.tick;
    latest = isCrowded ? latest + Math.ceil(beat / 4) : Math.max(tick, latest);
    return { ...mark, tick: latest };
  });
}

/** The shift, in beats, at which the chords best match the notes; null if the notes cannot tell. */
function measureLead(marks: ChordMark[], midi: MidiSong): number | null {
  const fitAt = harmonyFit(marks, midi);
  const fits = Array.from({ length: MAX_LEAD_BEATS * STEPS_PER_BEAT + 1 }, (_, step) => ({
    lead: step / STEPS_PER_BEAT,
    fit: fitAt(step),
  }));
  const best = bestOf(fits, ({ fit }) => fit)!;
  const worst = bestOf(fits, ({ fit }) => -fit)!;
  if (marks.length < 3 || best.fit < MIN_FIT || best.fit - worst.fit < 2 * MIN_GAIN) return null;
  return best.fit - fits[0]!.fit < MIN_GAIN / 3 ? 0 : best.lead;
}

/**
 * Chords were often tapped in by hand, and the notes give the lead only roughly. Most changes fall
 * on a beat, so this centres them there and then takes each to the likeliest beat or half beat.
 */
function snapper(positions: number[]): (beats: number) => number {
  const turn = 2 * Math.PI;
  const x = sumOf(positions, beats => Math.cos(turn * beats));
  const y = sumOf(positions, beats => Math.sin(turn * beats));
  const centre = Math.atan2(y, x) / turn;
  const offBeat = (beats: number) => Math.abs(beats - centre - Math.round(beats - centre));
  const scatter = median(positions.map(offBeat));
  // The looser the timing, the further from a beat a chord must be to count as off it.
  const reach = Math.min(0.25 + 8 * scatter ** 2, 0.42);
  return beats =>
    offBeat(beats) <= reach ? Math.round(beats - centre) : Math.floor(beats - centre) + 0.5;
}
