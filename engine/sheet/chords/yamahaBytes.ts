import { chordOf, NO_CHORD } from '../../music/chords';
import { LETTER_PITCHES, pitchClass } from '../../music/pitch';
import type { Message } from '../source';
import type { ChordMark } from '../types';

/** By Yamaha's chord type. The last three are sent only by keyboards. */
// prettier-ignore
const QUALITIES = [
  '', '6', 'maj7', 'maj7#11', 'add9', 'maj9', '6/9', 'aug',
  'm', 'm6', 'm7', 'm7b5', 'm(add9)', 'm9', 'm11', 'm(maj7)',
  'm(maj9)', 'dim', 'dim7', '7', '7sus4', '7b5', '9', '7#11',
  '13', '7b9', '7b13', '7#9', 'maj7#5', '7#5', '', '5',
  'sus4', 'sus2', NO_CHORD.quality, 'maj7b5', '(b5)', 'm(maj7)b5',
];
const NONE = 0x7f;
const NATURAL = 3;

/** A note's byte holds its accidental in the high half and its letter, from 1, in the low. */
function pitchOf(byte: number): number | null {
  const natural = LETTER_PITCHES[(byte & 0x0f) - 1];
  return natural === undefined ? null : pitchClass(natural + (byte >> 4) - NATURAL);
}

/** Reads messages that start with Yamaha's chord bytes: root, type, bass. */
export function yamahaChords(messages: Message[]): ChordMark[] {
  return messages.flatMap(({ tick, data: [rootByte = NONE, type = NONE, bassByte = NONE] }) => {
    const quality = type === NONE ? NO_CHORD.quality : (QUALITIES[type] ?? '');
    if (quality === NO_CHORD.quality) return { tick, ...NO_CHORD };
    const root = pitchOf(rootByte);
    return root === null ? [] : { tick, ...chordOf(root, quality, pitchOf(bassByte)) };
  });
}
