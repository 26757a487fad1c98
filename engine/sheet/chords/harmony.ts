import type { MidiSong, Note } from '../../midi/types';
import { isNoChord } from '../../music/chords';
import { triadOf } from '../../music/qualities';
import type { Chord } from '../../music/types';
import type { ChordMark } from '../types';

export const STEPS_PER_BEAT = 8;
/** A held pad says little about when the harmony changes. */
const MAX_NOTE_STEPS = 4 * STEPS_PER_BEAT;
/** Longer than any song; it bounds the work for a garbled file. */
const MAX_STEPS = 10_000 * STEPS_PER_BEAT;
const ALL_PITCHES = 12;

/** Measures how well chords describe the notes that a song plays. */
export class Harmony {
  private readonly stepsPerTick: number;
  private readonly lastStep: number;
  /** For each pitch class, and for all together, how much has sounded before each step. */
  private readonly soundedBefore: Int32Array[];
  private readonly triads = new Map<string, number[]>();

  constructor(midi: MidiSong) {
    this.stepsPerTick = STEPS_PER_BEAT / midi.ticksPerBeat;
    this.lastStep = Math.min(Math.ceil(midi.endTick * this.stepsPerTick) + 1, MAX_STEPS);
    this.soundedBefore = Array.from({ length: 13 }, () => new Int32Array(this.lastStep + 1));
    midi.notes.forEach((notes, channel) => midi.drums[channel] || this.markEdges(notes));
    this.soundedBefore.forEach(accumulate);
  }

  /** For each shift later, in steps from 0, the share of all that sounds that is in its chord. */
  fitsByShift(marks: ChordMark[], shifts: number): number[] {
    const { lastStep } = this;
    const fits = new Array<number>(shifts).fill(0);
    marks.forEach((mark, i) => {
      const from = this.stepOf(mark.tick);
      const to = this.stepOf(marks[i + 1]?.tick ?? Infinity);
      for (const row of this.rowsOf(mark)) {
        for (let shift = 0; shift < shifts && from + shift < lastStep; shift++) {
          fits[shift]! += row[to + shift < lastStep ? to + shift : lastStep]! - row[from + shift]!;
        }
      }
    });
    const total = this.soundedBefore[ALL_PITCHES]![lastStep]! || 1;
    return fits.map(fit => fit / total);
  }

  /** The share of what sounds from `from` to `to` that is in `before` up to a tick, then in `after`. */
  changeFit(before: Chord, after: Chord, from: number, to: number): (tick: number) => number {
    const [start, end] = [this.stepOf(from), this.stepOf(to)];
    const [beforeRows, afterRows] = [this.rowsOf(before), this.rowsOf(after)];
    const total = soundedIn([this.soundedBefore[ALL_PITCHES]!], start, end) || 1;
    return tick => {
      const change = this.stepOf(tick);
      return (soundedIn(beforeRows, start, change) + soundedIn(afterRows, change, end)) / total;
    };
  }

  private stepOf(tick: number): number {
    return Math.max(0, Math.min(Math.round(tick * this.stepsPerTick), this.lastStep));
  }

  private rowsOf(chord: Chord): Int32Array[] {
    if (isNoChord(chord)) return [];
    const triad = this.triads.get(chord.quality) ?? triadOf(chord.quality);
    this.triads.set(chord.quality, triad);
    return triad.map(step => this.soundedBefore[(chord.root + step) % 12]!);
  }

  private markEdges(notes: Note[]): void {
    const { stepsPerTick, lastStep, soundedBefore } = this;
    const all = soundedBefore[ALL_PITCHES]!;
    for (let i = 0; i < notes.length; i++) {
      const { tick, endTick, pitch } = notes[i]!;
      const from = (tick * stepsPerTick + 0.5) | 0;
      if (from < 0 || from >= lastStep) return;
      const length = ((endTick * stepsPerTick + 0.5) | 0) - from;
      const end = from + (length < 1 ? 1 : length < MAX_NOTE_STEPS ? length : MAX_NOTE_STEPS);
      const to = end < lastStep ? end : lastStep;
      const row = soundedBefore[pitch % 12]!;
      row[from]!++;
      row[to]!--;
      all[from]!++;
      all[to]!--;
    }
  }
}

/** Turns counts of the notes that start and stop at each step into what has sounded before it. */
function accumulate(row: Int32Array): void {
  let sounding = 0;
  let total = 0;
  for (let step = 0, steps = row.length; step < steps; step++) {
    sounding += row[step]!;
    row[step] = total;
    total += sounding;
  }
}

function soundedIn(rows: Int32Array[], from: number, to: number): number {
  let sum = 0;
  for (let i = 0; i < rows.length; i++) sum += rows[i]![to]! - rows[i]![from]!;
  return sum;
}
