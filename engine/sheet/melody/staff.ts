import type { BarMap, Note } from '../../midi/types';
import { keySignature, spell, type Spelling } from '../../music/keys';
import type { Key } from '../../music/types';

export type Accidental = Spelling['accidental'];

/** Steps count lines and spaces up from the treble staff's bottom line, E4. */
export interface StaffNote extends Note {
  step: number;
  /** The sign to print; null where the signature or an earlier note in the bar gives it. */
  sign: Accidental | null;
}

export const TOP_STEP = 8;
const BOTTOM_LINE = { letter: 2, octave: 5 };
const MIDDLE_LINE_PITCH = 71;
const SHARP_STEPS = [8, 5, 9, 6, 3, 7, 4];
const FLAT_STEPS = [4, 7, 3, 6, 2, 5, 1];

export function signatureOf(key: Key): { sign: Accidental; steps: number[] } {
  const count = keySignature(key);
  return count > 0
    ? { sign: 1, steps: SHARP_STEPS.slice(0, count) }
    : { sign: -1, steps: FLAT_STEPS.slice(0, -count) };
}

/** The lines that a note above or below the staff needs. */
export function ledgerSteps(step: number): number[] {
  const beyond = step < 0 ? -step : step - TOP_STEP;
  return Array.from({ length: Math.max(0, Math.floor(beyond / 2)) }, (_, index) =>
    step < 0 ? -2 * (index + 1) : TOP_STEP + 2 * (index + 1),
  );
}

/** The notes on a treble staff, moved by whole octaves so that most of them lie on it. */
export function onStaff(notes: Note[], key: Key, bars: BarMap): StaffNote[] {
  const pitches = notes.map(note => note.pitch).sort((low, high) => low - high);
  const octaveShift = Math.round((MIDDLE_LINE_PITCH - (pitches[pitches.length >> 1] ?? 0)) / 12);
  const signature = signatureOf(key);
  const signed = (step: number) => signature.steps.some(each => (each - step) % 7 === 0);

  let bar = -1;
  const inForce = new Map<number, Accidental>();
  return notes.map(note => {
    if (bars.barAt(note.tick) !== bar) inForce.clear();
    bar = bars.barAt(note.tick);
    const { letter, accidental } = spell(note.pitch, key);
    const octave = Math.floor(note.pitch / 12) + octaveShift;
    const step = 7 * (octave - BOTTOM_LINE.octave) + letter - BOTTOM_LINE.letter;
    const expected = inForce.get(step) ?? (signed(step) ? signature.sign : 0);
    inForce.set(step, accidental);
    return { ...note, step, sign: accidental === expected ? null : accidental };
  });
}
