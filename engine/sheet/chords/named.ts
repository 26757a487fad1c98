import { isNoChord, NO_CHORD } from '../../music/chords';
import { parseChordNames } from '../../music/parseChord';
import { shareOf } from '../stats';
import type { ChordMark } from '../types';

/**
 * Reads names from events that a dialect marks as chords, where an unknown suffix does not lose a
 * chord and an empty name clears it. Gives none if most of the names are not chords after all.
 */
export function namedChords(events: { tick: number; name: string }[]): ChordMark[] {
  const names = events.map(({ name }) => name.trim() || NO_CHORD.quality);
  const readings = parseChordNames(names, ['letters', 'italian', 'german']);
  const named = readings.filter(reading => !reading || !isNoChord(reading.chord));
  if (shareOf(named, reading => reading?.isWhole) < 0.5) return [];
  return readings.flatMap((reading, i) =>
    reading ? { tick: events[i]!.tick, ...reading.chord } : [],
  );
}
