import { chordName, NO_CHORD } from '../../engine/music/chords';
import { keyName, keySignature, parseKey, spell, transposeKey } from '../../engine/music/keys';
import { parseChord } from '../../engine/music/parseChord';
import { LETTER_PITCHES, pitchClass } from '../../engine/music/pitch';

const PITCHES = Array.from({ length: 12 }, (_, pitch) => pitch);
const KEYS = [false, true].flatMap(minor => PITCHES.map(tonic => ({ tonic, minor })));
const OFFSETS = Array.from({ length: 49 }, (_, i) => i - 24);

const shown = (names, key, offset, notation = 'intl') =>
  names
    .split(' ')
    .map(name => chordName(parseChord(name).chord, parseKey(key), offset, notation))
    .join(' ');

test.each([
  ['D/F#', 'D', 2, 'intl', 'E/G#'],
  ['D G E A', 'D', 3, 'intl', 'F Bb G C'],
  ['Bb', 'C', 0, 'intl', 'Bb'],
  ['C', 'C', -3, 'intl', 'A'],
  ['Db D# Gb G# A#', 'C', 0, 'intl', 'C# Eb F# Ab Bb'],
  ['E/Ab', 'Am', 0, 'intl', 'E/G#'],
  ['F#m', 'E', 0, 'italian', 'FA#m'],
  ['Bb Bbm7/F', 'Bb', 0, 'italian', 'SIb SIbm7/FA'],
  ['Am', 'C', 0, 'italian', 'LAm'],
  ['F/11#', 'C', 0, 'intl', 'F(#11)'],
])('%s in %s at %i, %s, is %s', (names, key, offset, notation, expected) => {
  expect(shown(names, key, offset, notation)).toBe(expected);
});

test('each key takes the name with fewer accidentals', () => {
  expect(KEYS.map(key => keyName(key, 'intl')).join(' ')).toBe(
    'C Db D Eb E F F# G Ab A Bb B Cm C#m Dm Ebm Em Fm F#m Gm G#m Am Bbm Bm',
  );
  expect(KEYS.map(key => parseKey(keyName(key, 'intl')))).toEqual(KEYS);
  expect(['E', 'Bb', 'F#', 'Ebm', 'Am'].map(parseKey).map(keySignature)).toEqual([4, -2, 6, -6, 0]);
});

test('what is not a key is refused by name', () => {
  expect(() => parseKey('H7')).toThrow('"H7" is not a key.');
});

test('a spelling sounds as its pitch, and never goes against the signature', () => {
  for (const key of KEYS) {
    for (const pitch of PITCHES) {
      const { letter, accidental } = spell(pitch + 60, key);
      expect(pitchClass(LETTER_PITCHES[letter] + accidental)).toBe(pitch);
      expect(accidental * keySignature(key) < 0).toBe(false);
    }
  }
});

test('in every key and at every offset, a name reads back as the moved chord', () => {
  const wrong = KEYS.flatMap(key =>
    OFFSETS.flatMap(offset =>
      PITCHES.flatMap(root => {
        const chord = { root, quality: 'm7', bass: (root + 3) % 12 };
        const moved = {
          ...chord,
          root: pitchClass(root + offset),
          bass: pitchClass(root + 3 + offset),
        };
        const name = chordName(chord, key, offset, 'intl');
        const readings = [
          parseChord(name),
          parseChord(chordName(chord, key, offset, 'italian'), 'italian'),
        ];
        const isRight =
          readings.every(reading => JSON.stringify(reading.chord) === JSON.stringify(moved)) &&
          name === chordName(moved, transposeKey(key, offset), 0, 'intl');
        return isRight ? [] : name;
      }),
    ),
  );
  expect(wrong).toEqual([]);
});

test('no chord stays as it is', () => {
  expect(chordName(NO_CHORD, parseKey('C'), 5, 'italian')).toBe('N.C.');
});
