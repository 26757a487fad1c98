import { yamahaChords } from '../chords/yamahaBytes';
import { messagesOf } from '../source';
import type { Dialect } from './types';

const CHORD_CONTROL = [0x43, 0x7e, 0x02];
const RECORDED_CHORD = [0x43, 0x76, 0x1a, 0x03];

/** The chords that Yamaha's arranger keyboards record as they are played. */
export const yamahaKeyboard: Dialect = {
  chords: source => [
    { marks: yamahaChords(messagesOf(source, 'sysEx', CHORD_CONTROL)) },
    { marks: yamahaChords(messagesOf(source, 'sequencerSpecific', RECORDED_CHORD)) },
  ],
};
