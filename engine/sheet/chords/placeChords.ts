import { countUpTo, tickOf } from '../../midi/search';
import type { MidiSong } from '../../midi/types';
import { isNoChord, isSameChord } from '../../music/chords';
import type { ChordTrack } from '../dialects/types';
import { countOf, nearLargest } from '../stats';
import type { ChordMark, Syllable } from '../types';
import { removeLead } from './lead';

/** Takes one source of chords, and gives each change at the moment that it is heard. */
export function placeChords(tracks: ChordTrack[], syllables: Syllable[], midi: MidiSong) {
  const sizeOf = ({ marks }: ChordTrack) => countOf(changesOf(marks), mark => !isNoChord(mark));
  const [track] = nearLargest(tracks, 0.3, sizeOf);
  if (!track) return [];
  const stored = changesOf(track.marks);
  const heard = track.usualLead === undefined ? stored : removeLead(stored, track.usualLead, midi);
  return meetSyllables(heard, syllables, midi.ticksPerBeat / 8);
}

/** Keeps the last chord on a tick, and merges repeats of the chord that is sounding. */
function changesOf(marks: ChordMark[]): ChordMark[] {
  const changes: ChordMark[] = [];
  marks.forEach((mark, i) => {
    const sounding = changes[changes.length - 1];
    const isChange = sounding ? !isSameChord(sounding, mark) : !isNoChord(mark);
    if (isChange && marks[i + 1]?.tick !== mark.tick) changes.push(mark);
  });
  return changes;
}

/** A syllable that starts just after a chord is the same moment, played by hand. */
function meetSyllables(marks: ChordMark[], syllables: Syllable[], slack: number): ChordMark[] {
  return marks.map(mark => {
    const next = syllables[countUpTo(syllables, mark.tick - 1, tickOf)];
    return next && next.tick - mark.tick <= slack ? { ...mark, tick: next.tick } : mark;
  });
}
