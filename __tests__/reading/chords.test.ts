import { wordBox } from '../support/dialectWriters';
import { BAR, BEAT, hex } from '../support/midiBuilder';
import { playableFile, readSong } from '../support/readSong';

function stream(kind, names, step = BAR) {
  const file = playableFile();
  names.forEach((name, i) => file[kind](i * step, name));
  return file;
}

describe('carriers', () => {
  test.each([
    ['36 0A 7F 7F', { root: 9, quality: 'm7', bass: null }],
    ['27 00 27 00', { root: 10, quality: '', bass: null }],
    ['31 00 33 1E', { root: 0, quality: '', bass: 4 }],
    ['44 29 7F 7F', { root: 6, quality: '', bass: null }],
  ])('XF bytes %s', (bytes, chord) => {
    const { lines } = readSong(playableFile().meta(0, 0x7f, hex(`43 7B 01 ${bytes}`)));
    expect(lines[0].chords).toEqual([{ tick: 0, ...chord }]);
  });

  test.each([['C Am F G7'], ['DO LAm FA SOL7']])('four markers are a chord track: %s', names => {
    const { chordNames, chordTicks } = readSong(
      stream('marker', names.split(' ')).lyrics(0, ['Hel', 'lo']),
    );
    expect(chordNames).toEqual(['C', 'Am', 'F', 'G7']);
    expect(chordTicks).toEqual([0, 1920, 3840, 5760]);
  });

  test.each([
    ['marker', ['C', 'F', 'G', 'C'], 'C F G C'],
    ['marker', ['Intro', 'Dm', 'Verse 1', 'Gm7', 'Chorus', 'A7'], 'Dm Gm7 A7'],
    ['text', ['E  min        ', 'D             /F#\0', 'G  Maj_7th    '], 'Em D/F# Gmaj7'],
    ['text', ['%B m7', '%F#7'], 'Bm7 F#7'],
    ['lyric', ['Am ', 'G ', 'F ', 'E7 '], 'Am G F E7'],
    ['lyric', ['%SOL-7/DO\0', '%FA', '%', '%SIb7+'], 'Gm7/C F N.C. Bbmaj7'],
  ])('%s events %j', (kind, names, expected) => {
    const { chordNames, facts } = readSong(stream(kind, names));
    expect(chordNames.join(' ')).toBe(expected);
    expect(facts).toMatchObject({ hasChords: true, hasLyrics: false });
  });

  test('a Solton chord is moved by KEY and is not among the words', () => {
    const { sheet, facts } = readSong(playableFile().lyric(480, '%C').lyric(480, 'Hi'), {
      keyOffset: 2,
    });
    expect(sheet).toEqual(['[D]Hi']);
    expect(facts.format).toBe('solton');
  });

  test('M-Live names with ø, no closing bytes or an unknown suffix', () => {
    const file = wordBox(wordBox(playableFile(), BEAT, 1, 'Bø'), BAR, 1, 'Equartal');
    file.sysEx(2 * BAR, hex('00 20 24 00 01 41 6D'));
    expect(readSong(file).chordNames).toEqual(['Bm7b5', 'Equartal', 'Am']);
  });

  test('brackets within the words', () => {
    const file = playableFile().lyrics(BEAT, ['[D]To', 'night ', '(Bm)we ', '(ooh) ', '[A7]row']);
    expect(readSong(file).sheet).toEqual(['[D]Tonight [Bm]we (ooh) [A7]row']);
  });

  test('of two sources one is taken, and a near-empty one is passed over', () => {
    const file = stream('marker', ['Am', 'F', 'C', 'G']);
    expect(readSong(file.xfChord(0, 'E')).chordNames).toEqual(['Am', 'F', 'C', 'G']);
    expect(readSong(file.xfChord(BAR, 'B7').xfChord(2 * BAR, 'E')).chordNames).toEqual([
      'E',
      'B7',
      'E',
    ]);
  });
});

test.each([
  ['section names', stream('marker', ['Intro', 'A', 'B', 'C', 'Bridge', 'Coda', 'Fine'])],
  ['rehearsal letters', stream('marker', ['A', 'B', 'A2', 'B2', 'C', 'A'])],
  ['rehearsal letters out of order', stream('marker', ['B', 'A', 'D', 'A'], 8 * BAR)],
  ['key changes', stream('marker', ['Am', 'Bbm', 'Bm'], 32 * BAR)],
  ['sung syllables', stream('lyric', ['la ', 'mi ', 'A ', 'do '])],
  ['sung note names', stream('lyric', ['C ', 'E ', 'G ', 'F# ', 'E '], BEAT)],
  ['sung words', stream('lyric', ['Go ', 'Go ', 'A ', 'E '], BEAT)],
  ['percent signs', stream('lyric', ['%', '%And ', '%-', '%Be'])],
  ['a section label in brackets', stream('lyric', ['[A] Verse ', 'one ', '[B] two'])],
])('%s are not chords', (_, file) => {
  expect(readSong(file).facts.hasChords).toBe(false);
});

describe('a chord and its syllable', () => {
  const over = (...chords) => {
    const file = playableFile().lyrics(0, ['one ', 'two']);
    chords.forEach(([tick, name]) => file.xfChord(tick, name));
    return readSong(file).sheet;
  };

  test('is the last that starts at or before it', () => {
    expect(over([240, 'C'])).toEqual(['[C]one two']);
    expect(over([419, 'C'])).toEqual(['[C]one two']);
  });

  test('or one that starts within a thirty-second note after it', () => {
    expect(over([478, 'C'])).toEqual(['one [C]two']);
    expect(over([420, 'C'])).toEqual(['one [C]two']);
  });

  test('repeats merge, and the last on a tick holds', () => {
    expect(over([0, 'F'], [0, 'C'], [240, 'C'], [480, 'G'])).toEqual(['[C]one [G]two']);
  });

  test('several stand in order after a whole word', () => {
    const file = playableFile()
      .lyrics(0, ['to', 'geth', 'er '])
      .lyric(2 * BAR, 'now')
      .xfChord(480, 'G');
    ['C', 'Dm', 'F'].forEach((name, i) => file.xfChord(1440 + i * BEAT, name));
    expect(readSong(file).sheet).toEqual(['to[G]geth[C][Dm][F]er now']);
  });

  test('one that comes before the first word leads in', () => {
    expect(readSong(playableFile().xfChord(0, 'C').lyric(BAR, 'Hi')).sheet).toEqual(['[C]|Hi']);
  });

  test('M-Live chords move by a beat when the notes cannot tell', () => {
    const file = wordBox(wordBox(playableFile(), BAR - BEAT, 1, 'C'), 2 * BAR - BEAT, 1, 'G');
    expect(readSong(file).chordTicks).toEqual([BAR, 2 * BAR]);
  });
});

describe('instrumental lines', () => {
  const NAMES = ['C', 'F', 'G'];
  const onBars = (file, starts) => {
    starts.forEach((tick, i) => file.xfChord(tick, NAMES[i % 3]));
    return file;
  };
  const bars = (count, size = BAR, from = 0) =>
    Array.from({ length: count }, (_, i) => from + i * size);
  const shape = file =>
    readSong(file).lines.map(({ instrumental, startTick, endTick }) => [
      instrumental,
      startTick,
      endTick,
    ]);

  test('hold the intro, a solo and the ending, four bars to a line', () => {
    const file = onBars(playableFile(), bars(15))
      .lyric(6 * BAR, 'one\r')
      .lyric(11 * BAR, 'two\r');
    expect(readSong(file).sheet).toEqual([
      '[C][F][G][C]',
      '[F][G]',
      '[C]one',
      '[F][G][C][F]',
      '[G]two',
      '[C][F][G]',
    ]);
  });

  test('a leftover of less than a bar joins the line before it', () => {
    const pickup = 4 * BAR + 3 * BEAT;
    expect(shape(onBars(playableFile(), bars(5)).lyric(pickup, 'Hi'))).toEqual([
      [true, 0, pickup],
      [false, pickup, 5 * BAR],
    ]);
  });

  test('a rest of under two bars stays with its words', () => {
    const file = onBars(playableFile(), bars(3))
      .lyric(BEAT, 'one\r')
      .lyric(2 * BAR, 'two');
    expect(readSong(file).sheet).toEqual(['[C]|[F]one', '[G]two']);
  });

  test('a long rest within a marked line parts it', () => {
    const file = onBars(playableFile(), bars(6))
      .lyric(0, 'one ')
      .lyric(5 * BAR, 'two');
    expect(readSong(file).sheet).toEqual(['[C]one', '[F][G][C][F]', '[G]two']);
  });

  test('follow 3/4, 6/8 and a change of metre', () => {
    const file = playableFile()
      .timeSignature(0, 3, 4)
      .timeSignature(2880, 6, 8)
      .timeSignature(5760, 2, 4);
    expect(shape(onBars(file, [...bars(4, 1440), ...bars(5, 960, 5760)]))).toEqual([
      [true, 0, 5760],
      [true, 5760, 9600],
      [true, 9600, 10560],
    ]);
  });

  test('words without chords have none', () => {
    expect(readSong(playableFile().lyrics(8 * BAR, ['one\r', 'two'], 8 * BAR)).sheet).toEqual([
      'one',
      'two',
    ]);
  });
});
