import { countUpTo, tickOf } from '../midi/search';
import type { ChordMark, Line } from './types';

export interface AttachedChords {
  /** Chords that come before the line's first syllable: all of them, on an instrumental line. */
  leadIn: ChordMark[];
  /** One list for each syllable, in order. */
  bySyllable: ChordMark[][];
}

/** A chord belongs to the syllable with the greatest tick that is not after its own. */
export function attachChords({ syllables, chords }: Line): AttachedChords {
  const leadIn: ChordMark[] = [];
  const bySyllable = syllables.map((): ChordMark[] => []);
  for (const chord of chords) {
    (bySyllable[countUpTo(syllables, chord.tick, tickOf) - 1] ?? leadIn).push(chord);
  }
  return { leadIn, bySyllable };
}
