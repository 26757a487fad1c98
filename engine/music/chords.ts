import { noteName, transposeKey } from './keys';
import type { Chord, Key, Notation } from './types';

export const NO_CHORD: Chord = { root: 0, quality: 'N.C.', bass: null };

export const isNoChord = (chord: Chord) => chord.quality === NO_CHORD.quality;

export function chordOf(root: number, quality: string, bass: number | null = null): Chord {
  return { root, quality, bass: bass === root ? null : bass };
}

export function isSameChord(a: Chord, b: Chord): boolean {
  return a.root === b.root && a.quality === b.quality && a.bass === b.bass;
}

/** The name to show once the song is moved by `keyOffset` semitones, spelled for the new key. */
export function chordName(
  chord: Chord,
  originalKey: Key,
  keyOffset: number,
  notation: Notation,
): string {
  if (isNoChord(chord)) return chord.quality;
  const key = transposeKey(originalKey, keyOffset);
  const name = (pitch: number) => noteName(pitch + keyOffset, key, notation);
  // F with a sharp eleventh must not read as F sharp.
  const quality = /^[#b]/.test(chord.quality) ? `(${chord.quality})` : chord.quality;
  return name(chord.root) + quality + (chord.bass === null ? '' : `/${name(chord.bass)}`);
}
