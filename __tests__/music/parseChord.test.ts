import { parseChord, parseChordNames } from '../../engine/music/parseChord';

const SPELLINGS = {
  '': 'maj',
  m: 'm,min,-,mi, m',
  '5': '5',
  '6': '6,(6)',
  m6: 'm6,min6,-6',
  '6/9': '6/9,6_9,6(9)',
  '7': '7,7th',
  maj7: 'maj7,maj 7,M7,7M,Maj_7th,7+,Ma7,Δ,Δ7',
  m7: 'm7,min7, min 7,min_7th,-7',
  'm(maj7)': 'mM7,min_Maj7,m7+,m7#',
  m7b5: 'm7b5,m7(b5),m7(5b),m7_5b,m7/m5,ø,m7(5),m7/5-,-7b5',
  dim: 'dim,min5b,o,°',
  dim7: 'dim7,o7',
  aug: 'aug,5#,aum,+,5+',
  'm#5': 'm5#',
  '6#5': '6/5#',
  '7#5': 'aug7,7/5#,7th_aug5,7+5',
  'maj7#5': '7+/5#',
  maj7b5: 'maj7/5b',
  '(b5)': '(b5),5-',
  sus4: 'sus4,sus,4',
  'm(add4)': 'min4',
  sus2: '2,sus9,sus2',
  '7sus4': '7sus4,7th_sus4,sus4/7,4/7,4 7,7/4',
  add9: 'add9,(9),/9',
  'm(add9)': 'madd9,m(9)',
  '9': '9,7(9),7/9,7 9,7th_9',
  maj9: 'M9,maj7/9,Maj7_9',
  m9: 'm9,min9,-9,m7/9,min7/9',
  '7b9': '7(b9),7/b9,7/9b,/7b9,7th_b9',
  '7sus4(b9)': '4/7/b9',
  '7#9': '7(#9),7(9#),7 9+,9+',
  '11': '11,7(11)',
  m11: 'm7(11),-4 7',
  '#11': '11#,(11#),/11#',
  '7#11': '7(#11)',
  '13': '13,7(13),7/13,7add13',
  '7b13': '7(b13)',
  '13#11': '7/9/+11/13',
  alt: 'alt',
};

test.each(Object.entries(SPELLINGS))('the quality "%s" is written %s', (quality, spellings) => {
  for (const suffix of spellings.split(',')) {
    const reading = { suffix, ...parseChord(`D${suffix}`) };
    expect(reading).toEqual({ suffix, chord: { root: 2, quality, bass: null }, isWhole: true });
  }
});

test.each([
  ['Ebm7/9', 3, 'm9', null],
  ['AmM7/G#', 9, 'm(maj7)', 8],
  ['G6/9/B', 7, '6/9', 11],
  ['C/C', 0, '', null],
  ['Cb', 11, '', null],
  ['BB7', 10, '7', null],
  ['F♯m', 6, 'm', null],
  ['D             /F#', 2, '', 6],
  ['G# sus4       ', 8, 'sus4', null],
  ['am7 | E', 9, 'm7', 4],
  ['NoChord', 0, 'N.C.', null],
])('%s', (name, root, quality, bass) => {
  expect(parseChord(name)).toEqual({ chord: { root, quality, bass }, isWhole: true });
});

test.each(['Chorus', 'Bridge', 'Coda', 'Fine', 'End', 'Fade', 'A1', 'a', 'Solo', 'nc'])(
  '%s is not a whole chord name',
  name => expect(parseChord(name)?.isWhole).toBeFalsy(),
);

test('an unknown suffix is kept as written', () => {
  expect(parseChord('Cquartal').chord.quality).toBe('quartal');
});

test('the naming is decided for the whole song', () => {
  const roots = names =>
    parseChordNames(names.split(' '), ['letters', 'italian', 'german']).map(
      ({ chord }) => chord.root,
    );
  expect(roots('Do7 Fam SOL-7/DO SIb')).toEqual([0, 5, 7, 10]);
  expect(roots('Do7 Fadd9 G')).toEqual([2, 5, 7]);
  expect(roots('H7 Em B')).toEqual([11, 4, 10]);
  expect(roots('B7 Em')).toEqual([11, 4]);
});
