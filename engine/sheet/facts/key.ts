import type { MidiSong } from '../../midi/types';
import { isNoChord } from '../../music/chords';
import { keyOfSignature } from '../../music/keys';
import { hasMinorThird } from '../../music/qualities';
import type { Key } from '../../music/types';
import { bestOf, sumOf } from '../stats';
import type { ChordMark } from '../types';

const KEYS: Key[] = [false, true].flatMap(minor =>
  Array.from({ length: 12 }, (_, tonic) => ({ tonic, minor })),
);

/** How strongly a major or minor chord on each degree, in semitones, speaks for a key. */
const CHORD_WEIGHTS = {
  inMajor: {
    major: [1.4, 0, 0.3, 0.1, 0.4, 1, 0, 1.1, 0.1, 0.2, 0.4, 0],
    minor: [0, 0, 0.9, 0, 0.9, 0.3, 0, 0.1, 0, 0.9, 0, 0.4],
  },
  inMinor: {
    major: [0.1, 0.1, 0.2, 0.9, 0, 0.4, 0, 1.1, 0.9, 0, 0.9, 0],
    minor: [1.4, 0, 0.6, 0, 0, 1, 0, 0.9, 0, 0, 0.1, 0],
  },
};
/** Temperley's key profiles: how often each degree is heard in a passage in the key. */
const NOTE_WEIGHTS = {
  inMajor: [0.748, 0.06, 0.488, 0.082, 0.67, 0.46, 0.096, 0.715, 0.104, 0.366, 0.057, 0.4],
  inMinor: [0.712, 0.084, 0.474, 0.618, 0.049, 0.46, 0.105, 0.747, 0.404, 0.067, 0.133, 0.33],
};
/** A signature stands if its key fits at least this well, against the best of all keys. */
const AGREEMENT = { chords: 0.85, notes: 0.92 };

const MIN_ONE_KEY_FIT = 0.85;
const OPENING_CHORDS = 24;

const modeOf = (key: Key) => (key.minor ? 'inMinor' : 'inMajor');

/** The file's signature where its music agrees; otherwise from the chords, else from the notes. */
export function findKey(midi: MidiSong, marks: ChordMark[]): Key {
  const chords = marks.filter(mark => !isNoChord(mark));
  const fit = chords.length > 0 ? chordFit(homeChords(chords)) : noteFit(midi);
  const best = bestOf(KEYS, fit)!;
  const signed = bestOf(signedKeys(midi), fit);
  const agreement = chords.length > 0 ? AGREEMENT.chords : AGREEMENT.notes;
  return signed && fit(signed) >= agreement * fit(best) ? signed : best;
}

/** Sequencers write C major by default, and file minor songs under their relative major. */
function signedKeys(midi: MidiSong): Key[] {
  const signatures = midi.signatures.filter(event => event.type === 'keySignature');
  const opening = bestOf(signatures, ({ tick, key, scale }) => (key || scale ? 0.5 : 0) - tick);
  if (!opening || Math.abs(opening.key) > 7 || opening.scale > 1) return [];
  if (opening.scale === 1) return [keyOfSignature(opening.key, true)];
  return opening.key === 0 ? [] : [false, true].map(minor => keyOfSignature(opening.key, minor));
}

/** No one key holds the chords of a medley or of a song that modulates; its key is where it starts. */
function homeChords(chords: ChordMark[]): ChordMark[] {
  const fit = chordFit(chords);
  return fit(bestOf(KEYS, fit)!) >= MIN_ONE_KEY_FIT ? chords : chords.slice(0, OPENING_CHORDS);
}

function chordFit(chords: ChordMark[]): (key: Key) => number {
  const shares = { major: new Array<number>(12).fill(0), minor: new Array<number>(12).fill(0) };
  const kindOf = ({ quality }: ChordMark) => (hasMinorThird(quality) ? 'minor' : 'major');
  for (const chord of chords) shares[kindOf(chord)][chord.root]! += 1 / chords.length;
  const isTonic = (chord: ChordMark, key: Key) =>
    chord.root === key.tonic && hasMinorThird(chord.quality) === key.minor;

  return key => {
    const { major, minor } = CHORD_WEIGHTS[modeOf(key)];
    // Songs tend to start and to end at home.
    const frame = sumOf([chords[0]!, chords[chords.length - 1]!], c =>
      isTonic(c, key) ? 0.06 : 0,
    );
    return weigh(shares.major, major, key) + weigh(shares.minor, minor, key) + frame;
  };
}

function noteFit({ notes, drums, ticksPerBeat }: MidiSong): (key: Key) => number {
  const heard = new Array<number>(12).fill(0);
  const longest = 4 * ticksPerBeat;
  notes.forEach((channel, index) => {
    if (drums[index]) return;
    for (let i = 0; i < channel.length; i++) {
      const { tick, endTick, pitch } = channel[i]!;
      heard[pitch % 12]! += 1 + (endTick - tick < longest ? endTick - tick : longest);
    }
  });
  return key => weigh(heard, NOTE_WEIGHTS[modeOf(key)], key);
}

function weigh(byPitch: number[], byDegree: number[], { tonic }: Key): number {
  let sum = 0;
  for (let degree = 0; degree < 12; degree++)
    sum += byPitch[(tonic + degree) % 12]! * byDegree[degree]!;
  return sum;
}
