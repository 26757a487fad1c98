import { LETTER_NAMES, LETTER_PITCHES, pitchClass } from './pitch';
import type { Key, Notation } from './types';

export interface Spelling {
  /** 0 (C) to 6 (B). */
  letter: number;
  accidental: -1 | 0 | 1;
}

/** Reads a key as it is stored, such as "F#" or "Bbm". */
export function parseKey(name: string): Key {
  const [, letter, accidental, minor] = /^([A-G])([#b]?)(m?)$/.exec(name) ?? [];
  if (!letter) throw new Error(`"${name}" is not a key.`);
  const natural = LETTER_PITCHES[LETTER_NAMES.intl.indexOf(letter)]!;
  const shift = accidental === '#' ? 1 : accidental === 'b' ? -1 : 0;
  return { tonic: pitchClass(natural + shift), minor: minor === 'm' };
}

export function transposeKey(key: Key, offset: number): Key {
  return { tonic: pitchClass(key.tonic + offset), minor: key.minor };
}

/** Sharps (positive) or flats (negative), the fewer of the two; F# and Ebm on a tie. */
export function keySignature({ tonic, minor }: Key): number {
  const sharps = pitchClass(7 * (minor ? tonic + 3 : tonic));
  return sharps > 6 || (sharps === 6 && minor) ? sharps - 12 : sharps;
}

export function keyOfSignature(signature: number, minor: boolean): Key {
  return { tonic: pitchClass(7 * signature + (minor ? 9 : 0)), minor };
}

/** White keys keep their letters; black keys are sharps in sharp keys and flats in flat keys. */
export function spell(pitch: number, key: Key): Spelling {
  const note = pitchClass(pitch);
  const accidental = LETTER_PITCHES.includes(note) ? 0 : isSharpIn(key, note) ? 1 : -1;
  return { letter: LETTER_PITCHES.indexOf(note - accidental), accidental };
}

function isSharpIn(key: Key, blackKey: number): boolean {
  const signature = keySignature(key);
  if (signature !== 0) return signature > 0;
  // C and Am have neither: C#, Eb, F# and Bb, with G# as the leading note of Am.
  return blackKey === 1 || blackKey === 6 || (blackKey === 8 && key.minor);
}

export function noteName(pitch: number, key: Key, notation: Notation): string {
  const { letter, accidental } = spell(pitch, key);
  return LETTER_NAMES[notation][letter] + (accidental > 0 ? '#' : accidental < 0 ? 'b' : '');
}

export function keyName(key: Key, notation: Notation): string {
  return noteName(key.tonic, key, notation) + (key.minor ? 'm' : '');
}
