import type { MidiSong } from '../../midi/types';
import { bestOf } from '../stats';
import type { ChordMark } from '../types';
import { Harmony, STEPS_PER_BEAT } from './harmony';
import { snapToBeats } from './snap';

const MAX_LEAD_BEATS = 6;
const SHIFTS = MAX_LEAD_BEATS * STEPS_PER_BEAT + 1;
/** A smaller lead is only a band that plays a little behind its chords. */
const MIN_LEAD_BEATS = 0.25;
/** Fits are shares of the notes. Below this one, the chords do not describe the notes at all. */
const MIN_FIT = 0.35;
/** The best shift must beat the worst by this much to be a peak, */
const MIN_PEAK = 0.03;
/** and beat no shift by this much to be worth making. */
const MIN_GAIN = 0.005;
const MIN_CHORDS = 3;

/** Moves chords that are stored ahead of the music to where the harmony changes. */
export function removeLead(marks: ChordMark[], usualLead: number, midi: MidiSong): ChordMark[] {
  const harmony = new Harmony(midi);
  const asPlayed = inKeyOfNotes(marks, harmony);
  const lead = measureLead(asPlayed, harmony) ?? usualLead;
  if (lead < MIN_LEAD_BEATS) return marks;

  const moved = asPlayed.map(mark => ({ ...mark, tick: mark.tick + lead * midi.ticksPerBeat }));
  const ticks = snapToBeats(moved, harmony, midi);
  return marks.map((mark, i) => ({ ...mark, tick: ticks[i]! }));
}

/** The shift, in beats, at which the chords best match the notes; null if the notes cannot tell. */
function measureLead(marks: ChordMark[], harmony: Harmony): number | null {
  const fits = harmony.fitsByShift(marks, SHIFTS);
  const best = Math.max(...fits);
  const isPeak = best >= MIN_FIT && best - Math.min(...fits) >= MIN_PEAK;
  if (marks.length < MIN_CHORDS || !isPeak) return null;
  return best - fits[0]! < MIN_GAIN ? 0 : fits.indexOf(best) / STEPS_PER_BEAT;
}

/** Some owners transpose a file's notes and leave its chords, whose timing is then still of use. */
function inKeyOfNotes(marks: ChordMark[], harmony: Harmony): ChordMark[] {
  const fitOf = (chords: ChordMark[]) => harmony.fitsByShift(chords, 1)[0]!;
  if (marks.length < 4 * MIN_CHORDS || fitOf(marks) >= MIN_FIT) return marks;
  const transposed = Array.from({ length: 12 }, (_, semitones) =>
    marks.map(mark => ({ ...mark, root: (mark.root + semitones) % 12 })),
  );
  const peakOf = (chords: ChordMark[]) => Math.max(...harmony.fitsByShift(chords, SHIFTS));
  return bestOf(transposed, peakOf)!;
}
