import { parseChordNames } from '../../music/parseChord';
import type { ChordMark } from '../types';

/** Reads names from events that can only be chords, so an unknown suffix does not lose one. */
export function namedChords(events: { tick: number; name: string }[]): ChordMark[] {
  const names = events.map(({ name }) => name.trim() || 'N.C.');
  return parseChordNames(names, ['letters', 'italian', 'german']).flatMap((reading, i) =>
    reading ? { tick: events[i]!.tick, ...reading.chord } : [],
  );
}
