import { chordName } from '../../music/chords';
import { pitchClass } from '../../music/pitch';
import type { Key, Notation } from '../../music/types';
import { chordEms } from './textWidth';
import type { Label, WrittenChord } from './types';

export type Labeller = (written: WrittenChord) => Label;

export interface Labellers {
  /** For any number of semitones from the original key. */
  inKey(keyOffset: number): Labeller;
  /** Gives a chord the widest name that it has in any key. */
  widest: Labeller;
}

type Face = Pick<Label, 'text' | 'size' | 'width'>;

export const EVERY_KEY = Array.from({ length: 12 }, (_, keyOffset) => keyOffset);

/** A name that would be wider than `room` is set smaller. */
export function labellersOf(
  key: Key,
  notation: Notation,
  chordSize: number,
  room: number,
): Labellers {
  const inKeys = EVERY_KEY.map(keyOffset =>
    labeller(({ chord, repeat }) => {
      const name = chordName(chord, key, keyOffset, notation);
      const text = repeat ? `(${name})` : name;
      const ems = chordEms(text);
      const size = Math.min(chordSize, room / ems);
      return { text, size, width: ems * size };
    }),
  );
  return {
    inKey: keyOffset => inKeys[pitchClass(keyOffset)]!,
    widest: labeller(written =>
      inKeys.map(label => label(written)).reduce((a, b) => (b.width > a.width ? b : a)),
    ),
  };
}

/** Names and measures each of a song's few different chords once. */
function labeller(faceOf: (written: WrittenChord) => Face): Labeller {
  const faces = new Map<string, Face>();
  return written => {
    const { chord, tick, untilTick, repeat } = written;
    const id = `${chord.root} ${chord.bass} ${repeat} ${chord.quality}`;
    let face = faces.get(id);
    if (!face) faces.set(id, (face = faceOf(written)));
    return { chord, tick, untilTick, repeat, text: face.text, size: face.size, width: face.width };
  };
}
