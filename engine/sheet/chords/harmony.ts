import type { MidiSong } from '../../midi/types';
import { isNoChord } from '../../music/chords';
import { triadOf } from '../../music/qualities';
import type { ChordMark } from '../types';

export const STEPS_PER_BEAT = 8;
/** A held pad says little about when the harmony changes. */
const MAX_NOTE_STEPS = 4 * STEPS_PER_BEAT;
/** A quarter of an hour of music settles a lead, and bounds the work for a garbled file. */
const MAX_STEPS = 2000 * STEPS_PER_BEAT;

/** For each pitch class, and for all together, how much has sounded before each step. */
function soundedBefore(midi: MidiSong, steps: number): Int32Array[] {
  const stepsPerTick = STEPS_PER_BEAT / midi.ticksPerBeat;
  const rows = Array.from({ length: 13 }, () => new Int32Array(steps + 1));
  const all = rows[12]!;
  midi.notes.forEach((notes, channel) => {
    if (midi.drums[channel]) return;
    for (let i = 0; i < notes.length; i++) {
      const { tick, endTick, pitch } = notes[i]!;
      const from = Math.round(tick * stepsPerTick);
      if (from >= steps) break;
      const end = Math.max(Math.round(endTick * stepsPerTick), from + 1);
      const to = Math.min(end, from + MAX_NOTE_STEPS, steps);
      const row = rows[pitch % 12]!;
      row[from]!++;
      row[to]!--;
      all[from]!++;
      all[to]!--;
    }
  });
  for (const row of rows) {
    let sounding = 0;
    let total = 0;
    for (let step = 0; step <= steps; step++) {
      sounding += row[step]!;
      row[step] = total;
      total += sounding;
    }
  }
  return rows;
}

/** Gives, for chords moved later by some steps, the share of the sounding notes that are theirs. */
export function harmonyFit(marks: ChordMark[], midi: MidiSong): (shift: number) => number {
  const stepOf = (tick: number) => Math.round((tick * STEPS_PER_BEAT) / midi.ticksPerBeat);
  const steps = Math.min(stepOf(midi.endTick) + 1, MAX_STEPS);
  const rows = soundedBefore(midi, steps);
  const all = rows[12]!;
  const spans = marks.flatMap((mark, i) => {
    const from = stepOf(mark.tick);
    if (isNoChord(mark) || from >= steps) return [];
    const next = marks[i + 1];
    const tones = triadOf(mark.quality).map(interval => rows[(mark.root + interval) % 12]!);
    return { from, to: next ? stepOf(next.tick) : steps, tones };
  });

  return shift => {
    let inChord = 0;
    for (let i = 0; i < spans.length; i++) {
      const { from, to, tones } = spans[i]!;
      const start = Math.max(0, Math.min(from + shift, steps));
      const end = Math.max(0, Math.min(to + shift, steps));
      for (let t = 0; t < tones.length; t++) inChord += tones[t]![end]! - tones[t]![start]!;
    }
    return inChord / Math.max(all[steps]!, 1);
  };
}
