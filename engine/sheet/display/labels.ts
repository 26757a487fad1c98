import { chordName } from '../../music/chords';
import type { Key, Notation } from '../../music/types';
import { chordEms } from './textWidth';
import type { Label, WrittenChord } from './types';

export interface Naming {
  originalKey: Key;
  keyOffset: number;
  notation: Notation;
}

export type Labeller = (written: WrittenChord) => Label;

/** Names and measures each of a song's few different chords once. */
export function labeller(naming: Naming, chordSize: number, widest: number): Labeller {
  const faces = new Map<string, Pick<Label, 'text' | 'size' | 'width'>>();
  return ({ chord, tick, untilTick, repeat }) => {
    const id = `${chord.root} ${chord.bass} ${repeat} ${chord.quality}`;
    let face = faces.get(id);
    if (!face) {
      const name = chordName(chord, naming.originalKey, naming.keyOffset, naming.notation);
      const text = repeat ? `(${name})` : name;
      const ems = chordEms(text);
      const size = Math.min(chordSize, widest / ems);
      faces.set(id, (face = { text, size, width: ems * size }));
    }
    return { text: face.text, size: face.size, width: face.width, tick, untilTick, repeat };
  };
}
