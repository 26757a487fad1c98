import type { Note } from '../../midi/types';

export const notesBetween = <Shown extends Note>(notes: Shown[], from: number, to: number) =>
  notes.filter(note => note.tick < to && note.endTick > from);

export const pitchesAt = (notes: Note[], tick: number) =>
  notes.filter(note => note.tick <= tick && tick < note.endTick).map(note => note.pitch);
