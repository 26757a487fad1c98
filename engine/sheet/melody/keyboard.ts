import type { Note } from '../../midi/types';
import { LETTER_PITCHES, pitchClass } from '../../music/pitch';

/** A key's place, as shares of the keyboard's width. */
export interface PianoKey {
  pitch: number;
  black: boolean;
  left: number;
  width: number;
}

const BLACK_WIDTH = 0.6;
const LEAST_SEMITONES = 24;

const isBlack = (pitch: number) => !LETTER_PITCHES.includes(pitchClass(pitch));

/** The stretch of keys that holds every note: two octaves at least, with white keys at its ends. */
export function keyboardFor(notes: Note[]): PianoKey[] {
  let lowest = notes.reduce((pitch, note) => Math.min(pitch, note.pitch), Infinity);
  let highest = notes.reduce((pitch, note) => Math.max(pitch, note.pitch), -Infinity);
  const margin = Math.max(1, Math.ceil((LEAST_SEMITONES - (highest - lowest)) / 2));
  lowest -= margin + Number(isBlack(lowest - margin));
  highest += margin + Number(isBlack(highest + margin));

  const pitches = Array.from({ length: highest - lowest + 1 }, (_, index) => lowest + index);
  const whiteWidth = 1 / pitches.filter(pitch => !isBlack(pitch)).length;
  let whitesBefore = 0;
  return pitches.map(pitch => {
    const black = isBlack(pitch);
    const left = black ? whitesBefore - BLACK_WIDTH / 2 : whitesBefore++;
    return { pitch, black, left: left * whiteWidth, width: (black ? BLACK_WIDTH : 1) * whiteWidth };
  });
}
